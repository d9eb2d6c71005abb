import { mediaKeeper } from '@gateway/media-keeper';
import { subMonths } from 'date-fns/subMonths';
import { PRIVATE_DATA_MONTHS } from '@/constants/requests';
import { applicantIdentityOf } from '@/domain/applications/copies';
import type { Application } from '@/types/application';
import type { ServiceRequest } from '@/types/request';
import type { Review } from '@/types/review';
import { eraseTitleFromAlerts } from '../../alerts/notify';
import { jobOfRequest } from '../../lifecycle/readJob';
import { sendEvent, sendToEach } from '../../lifecycle/sendEvent';
import { contactRef, table } from '../../platform/collections';
import { storeReview } from '../../reviews/storeReview';
import type { Link, PersonalData } from './row';

// The rows of the record that two people share. Each job is ended before it loses its words.

const endRequest: Link<ServiceRequest>['erased'] = async (work, request, ref) => {
  // Without its title, which the alerts of this very event would otherwise repeat.
  const job = await jobOfRequest(work, { ...request, title: '' });
  await sendEvent(work, job, { type: 'household_leaves', by: 'deletion' });
  await eraseTitleFromAlerts(work, request.id);
  work.update(ref, {
    householdId: null,
    householdName: '',
    title: '',
    description: '',
    notes: [],
    homeId: null,
    appliance: null,
    photoKeys: [],
    reviewId: null,
  });
  work.delete(contactRef(request.id));
};

export const REQUEST_DATA: PersonalData<ServiceRequest> = {
  links: [
    {
      field: 'householdId',
      role: 'household',
      exported: {
        as: 'requests',
        view: async (request, work) => ({ ...request, contact: await work.read(contactRef(request.id)) }),
        photos: ({ photoKeys }) => photoKeys,
      },
      erased: endRequest,
    },
  ],
  kept: {
    due: (now) =>
      table('requests')
        .where('erasedAt', '==', null)
        .where('closedAt', '<=', subMonths(now, PRIVATE_DATA_MONTHS)),
    erase: async (work, { id, householdId: ownerId, photoKeys }, ref) => {
      // A deleted household's photos went with its account.
      if (ownerId)
        await mediaKeeper.changePhotos(work, { ownerId, usedBy: ref.path, before: photoKeys, after: [] });
      work.update(ref, { photoKeys: [], erasedAt: work.now });
      work.delete(contactRef(id));
    },
  },
};

export const APPLICATION_DATA: PersonalData<Application> = {
  links: [
    {
      field: 'installerId',
      role: 'installer',
      exported: { as: 'applications' },
      erased: async (work, application, ref) => {
        await sendToEach(work, [application], { type: 'installer_leaves', by: 'deletion' });
        work.update(ref, {
          message: '',
          installer: { ...application.installer, ...applicantIdentityOf(undefined) },
          ...(application.visit?.technician && { 'visit.technician': null }),
        });
      },
    },
    {
      field: 'householdId',
      role: 'household',
      exported: { as: 'applicationsReceived' },
      erased: (work, { request, history }, ref) =>
        work.update(ref, {
          householdId: null,
          // An installer's message may greet the household by name.
          message: '',
          request: { ...request, title: '', householdName: '' },
          // Its time would match the review that stays.
          history: history.filter(({ event }) => event !== 'reviewed'),
        }),
    },
  ],
  kept: 'while in use',
};

export const REVIEW_DATA: PersonalData<Review> = {
  links: [
    {
      field: 'householdId',
      role: 'household',
      exported: { as: 'reviews' },
      erased: (work, before, _, { alsoReviews }) => {
        // The reply may name them.
        const after = {
          ...before,
          householdId: null,
          authorName: null,
          requestId: null,
          reply: null,
          replyHidden: false,
        };
        work.delete(table('withheldReplies').doc(before.id));
        return storeReview(work, alsoReviews ? { before } : { before, after });
      },
    },
    {
      field: 'installerId',
      role: 'installer',
      exported: { as: 'reviewsReceived', view: (review) => !review.hidden && review },
      erased: 'kept',
    },
    {
      field: 'installerId',
      role: 'installer',
      exported: { as: 'replies', view: ({ reply }) => reply },
      erased: (work, before) =>
        before.reply && storeReview(work, { before, after: { ...before, reply: null } }),
    },
  ],
  kept: 'while in use',
};
