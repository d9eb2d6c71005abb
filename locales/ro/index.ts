import { account, accountRefusals } from './account';
import { alerts } from './alerts';
import { common, commonRefusals } from './common';
import { documents } from './documents';
import { favourites } from './favourites';
import { find } from './find';
import { jobs, jobsRefusals } from './jobs';
import { legal } from './legal';
import { moderation, moderationRefusals } from './moderation';
import { photos, photosRefusals } from './photos';
import { places } from './places';
import { privacy } from './privacy';
import { profile } from './profile';
import { requests, requestsRefusals } from './requests';
import { reviews, reviewsRefusals } from './reviews';
import { safety } from './safety';
import { visits, visitsRefusals } from './visits';

export const ro = {
  ...common,
  account,
  alerts,
  documents,
  favourites,
  find,
  jobs,
  legal,
  moderation,
  photos,
  places,
  privacy,
  profile,
  requests,
  reviews,
  safety,
  visits,
  refusals: {
    ...commonRefusals,
    ...accountRefusals,
    ...jobsRefusals,
    ...moderationRefusals,
    ...photosRefusals,
    ...requestsRefusals,
    ...reviewsRefusals,
    ...visitsRefusals,
  },
};
