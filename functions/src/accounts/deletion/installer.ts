import { changeEach } from '../../platform/changeEach';
import { table } from '../../platform/collections';
import { cancel } from '../../requests/endRequest';
import { storeReview } from '../../reviews/storeReview';
import type { DeletionStep } from './steps';

// Ending and anonymising are one transaction, so an acceptance at the same moment is either seen or refused.
const endApplications: DeletionStep = ({ userId }) =>
  changeEach(table('applications').where('installerId', '==', userId), async (work, application) => {
    const { id, requestId, status, installer } = application;
    const job = status === 'accepted' ? await work.read(table('requests').doc(requestId)) : undefined;
    if (job?.status === 'assigned') await cancel(work, job, 'installer_deleted');
    work.update(table('applications').doc(id), {
      ...(status === 'pending' && { status: 'withdrawn' }),
      message: '',
      installerPhone: null,
      installer: { ...installer, name: '', photoKey: null, authorisations: [] },
    });
  });

const removeReplies: DeletionStep = ({ userId }) =>
  changeEach(table('reviews').where('installerId', '==', userId), async (work, before) => {
    if (before.reply) await storeReview(work, { before, after: { ...before, reply: null } });
  });

export const INSTALLER_STEPS = [endApplications, removeReplies];
