import { account, accountRefusals } from './account';
import { agenda, agendaRefusals } from './agenda';
import { alerts } from './alerts';
import { common, commonRefusals } from './common';
import { documents } from './documents';
import { conversations, conversationsRefusals } from './conversations';
import { favourites } from './favourites';
import { figures, figuresRefusals } from './figures';
import { find } from './find';
import { homes, homesRefusals } from './homes';
import { jobs, jobsRefusals } from './jobs';
import { legal } from './legal';
import { moderation, moderationRefusals } from './moderation';
import { photos, photosRefusals } from './photos';
import { places } from './places';
import { privacy } from './privacy';
import { prices } from './prices';
import { profile } from './profile';
import { publicPage } from './publicPage';
import { requests, requestsRefusals } from './requests';
import { reviews, reviewsRefusals } from './reviews';
import { safety } from './safety';
import { services } from './services';
import { visits, visitsRefusals } from './visits';

export const ro = {
  ...common,
  account,
  agenda,
  alerts,
  documents,
  conversations,
  favourites,
  figures,
  find,
  homes,
  jobs,
  legal,
  moderation,
  photos,
  places,
  privacy,
  prices,
  profile,
  publicPage,
  requests,
  reviews,
  safety,
  services,
  visits,
  refusals: {
    ...commonRefusals,
    ...accountRefusals,
    ...agendaRefusals,
    ...conversationsRefusals,
    ...figuresRefusals,
    ...homesRefusals,
    ...jobsRefusals,
    ...moderationRefusals,
    ...photosRefusals,
    ...requestsRefusals,
    ...reviewsRefusals,
    ...visitsRefusals,
  },
};
