import { union } from 'es-toolkit';
import { MAX_PHOTOS } from '@/constants/limits';
import { MAX_NOTES } from '@/constants/requests';
import type { Rules } from './events';
import { hasFailed, VISIT_AHEAD } from './state';

// What a household adds to a job without moving it on.

const HOUSEHOLD = ['household'] as const;
const UNFINISHED = ['open', ...VISIT_AHEAD, 'overdue'] as const;

export const ADDITION_RULES = {
  amend: {
    rows: [
      {
        by: HOUSEHOLD,
        from: UNFINISHED,
        // Photos that followed the posting come under the request's own id, and use up no note.
        unless: ({ request: { id, notes = [] } }) =>
          notes.filter((note) => note.id !== id).length >= MAX_NOTES && 'request_has_enough_notes',
        effect: ({ request, now }, { id, text, photoKeys: added }) => {
          const photoKeys = union(request.photoKeys, added);
          if (photoKeys.length > MAX_PHOTOS) return 'request_has_enough_photos';
          const notes = [...(request.notes ?? []), { id, text, at: now }];
          return { request: { notes, photoKeys }, record: 'amended', tell: { installer: 'request_amended' } };
        },
      },
    ],
    isRepeat: ({ request }, { id }) => request.notes?.some((note) => note.id === id) ?? false,
    otherwise: () => 'request_past_adding',
  },

  readdress: {
    rows: [
      {
        by: HOUSEHOLD,
        from: UNFINISHED,
        effect: (_, { point }) => ({
          request: point,
          record: 'readdressed',
          tell: { installer: 'address_corrected' },
        }),
      },
    ],
    otherwise: () => 'request_past_adding',
  },

  pay: {
    rows: [
      {
        by: HOUSEHOLD,
        from: ['completed'],
        unless: ({ request, application }) =>
          (!request.service || !application || hasFailed(application)) && 'payment_not_asked',
        effect: ({ request: { service }, now }, { lei }) =>
          service ? { application: { paid: { lei, service, at: now } } } : {},
      },
    ],
    isRepeat: ({ application }, { lei }) => application?.paid !== undefined && application.paid.lei === lei,
    otherwise: () => 'payment_not_asked',
  },
} satisfies Partial<Rules>;
