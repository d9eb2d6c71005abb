import { UNDER_WAY } from '@/domain/lifecycle/state';
import { changeEach } from '../../platform/changeEach';
import { contactRef, table } from '../../platform/collections';
import { cancel } from '../../requests/endRequest';
import { requestsUnderWay } from '../../requests/ownRequest';
import { storeReview } from '../../reviews/storeReview';
import type { DeletionStep } from './steps';

const cancelRequests: DeletionStep = ({ userId }) =>
  changeEach(requestsUnderWay(userId), async (work, request) => {
    if (UNDER_WAY.includes(request.status)) await cancel(work, request, 'household_deleted');
  });

const anonymiseRequests: DeletionStep = ({ userId }) =>
  changeEach(table('requests').where('householdId', '==', userId), async (work, { id }) => {
    for (const application of await work.list(table('applications').where('requestId', '==', id))) {
      work.update(table('applications').doc(application.id), {
        householdId: null,
        // An installer's message may greet the household by name.
        message: '',
        request: { ...application.request, title: '' },
      });
    }
    work.update(table('requests').doc(id), {
      householdId: null,
      householdName: '',
      title: '',
      description: '',
      photoKeys: [],
      reviewId: null,
    });
    work.delete(contactRef(id));
  });

const releaseReviews: DeletionStep = ({ userId, alsoReviews }) =>
  changeEach(table('reviews').where('householdId', '==', userId), (work, before) => {
    const after = { ...before, householdId: null, authorName: null, requestId: null };
    return storeReview(work, alsoReviews ? { before } : { before, after });
  });

export const HOUSEHOLD_STEPS = [cancelRequests, anonymiseRequests, releaseReviews];
