import { account, accountRefusals } from './account';
import { alerts } from './alerts';
import { common, commonRefusals } from './common';
import { documents } from './documents';
import { conversations, conversationsRefusals } from './conversations';
import { favourites } from './favourites';
import { find } from './find';
import { jobs, jobsRefusals } from './jobs';
import { legal } from './legal';
import { moderation, moderationRefusals } from './moderation';
import { photos, photosRefusals } from './photos';
import { places } from './places';
import { privacy } from './privacy';
import { prices } from './prices';
import { profile } from './profile';
import { requests, requestsRefusals } from './requests';
import { reviews, reviewsRefusals } from './reviews';
import { safety } from './safety';
import { services } from './services';
import { visits, visitsRefusals } from './visits';

export const ro = {
  ...common,
  account,
  alerts,
  documents,
  conversations,
  favourites,
  find,
  jobs,
  legal,
  moderation,
  photos,
  places,
  privacy,
  prices,
  profile,
  requests,
  reviews,
  safety,
  services,
  visits,
  refusals: {
    ...commonRefusals,
    ...accountRefusals,
    ...conversationsRefusals,
    ...jobsRefusals,
    ...moderationRefusals,
    ...photosRefusals,
    ...requestsRefusals,
    ...reviewsRefusals,
    ...visitsRefusals,
  },
};
