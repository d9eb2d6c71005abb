import { both, callOff, cancel, loseTouch, rejected, stopSharing, visitIn } from './changes';
import type { Actor, Change, Rule, Rules } from './events';
import { ASSIGNED, CLOSED, openProposal, VISIT_AHEAD, VISIT_BEHIND, VISIT_FAILED } from './state';

// What becomes of a job when a moderator, a block or a deletion comes between its two sides.

type Row = Rule<unknown>['rows'][number];

/** The installer is out of the job. A visit ahead is off; one that may have happened can still be completed. */
function parting(by: Actor[]): Row[] {
  return [
    {
      by,
      from: VISIT_AHEAD,
      to: ['called_off'],
      effect: (moment) => ({
        ...callOff(moment),
        tell: { household: 'installer_cannot_come', installer: 'visit_cancelled' },
      }),
    },
    { by, from: VISIT_BEHIND, to: ['out_of_touch'], effect: loseTouch },
    { by, from: ['completed'], effect: stopSharing },
  ];
}

function adding(change: Change): (row: Row) => Row {
  return (row) => ({
    ...row,
    effect: (moment, event) => {
      const first = row.effect(moment, event);
      return typeof first === 'string' ? first : both(first, change);
    },
  });
}

const MODERATOR: Actor[] = ['moderator'];
const WITHOUT_TEXT: Change = {
  request: { title: '', description: '', notes: [], appliance: null, photoKeys: [], cancelReason: 'removed' },
};
const WITHOUT_MESSAGE: Change = { application: { ...rejected('removed'), message: '' } };

export const STANDING_RULES = {
  // Hidden, suspended or deleted.
  installer_leaves: {
    rows: [
      {
        by: ['moderator', 'deletion'],
        from: ['applied'],
        to: ['withdrawn'],
        effect: () => ({
          application: { status: 'withdrawn' },
          record: 'unlisted',
          tell: { household: 'application_withdrawn' },
        }),
      },
      ...parting(MODERATOR),
      {
        by: ['deletion'],
        from: VISIT_AHEAD,
        to: ['cancelled'],
        effect: (moment) =>
          both(cancel(moment, 'installer_deleted'), {
            visit: { stage: 'called_off' },
            record: 'called_off',
            tell: { household: 'installer_cannot_come' },
          }),
      },
      {
        by: ['deletion'],
        from: [...VISIT_BEHIND, 'out_of_touch', ...VISIT_FAILED],
        to: ['cancelled'],
        effect: (moment) => ({
          ...cancel(moment, 'installer_deleted'),
          tell: { household: 'installer_left' },
        }),
      },
      { by: ['deletion'], from: ['completed'], effect: stopSharing },
    ],
  },

  // Suspended or deleted.
  household_leaves: {
    rows: [
      {
        by: MODERATOR,
        from: ['open', ...VISIT_AHEAD],
        to: ['cancelled'],
        effect: (moment) => cancel(moment, 'removed'),
      },
      // It can still be completed, but the installer must not agree a new visit with someone who cannot answer.
      {
        by: MODERATOR,
        from: VISIT_BEHIND,
        effect: (moment) => {
          const proposal = openProposal(visitIn(moment), moment.now);
          return proposal ? { visit: { proposal: null }, record: 'declined', time: proposal.at } : {};
        },
      },
      {
        by: ['deletion'],
        from: ['open', ...ASSIGNED],
        to: ['cancelled'],
        effect: (moment) => cancel(moment, 'household_deleted'),
      },
      { by: ['deletion'], from: ['completed'], effect: stopSharing },
    ],
  },

  separate: {
    rows: [
      {
        by: ['block'],
        from: ['applied'],
        to: ['withdrawn', 'rejected'],
        effect: (_, { blocker }) =>
          blocker === 'installer'
            ? { application: { status: 'withdrawn' }, record: 'withdrawn' }
            : { application: rejected('request_unavailable'), record: 'rejected' },
      },
      ...parting(['block']),
    ],
  },

  remove_request: {
    rows: [
      {
        by: MODERATOR,
        from: ['open', ...ASSIGNED],
        to: ['cancelled'],
        effect: (moment) => both(cancel(moment, 'removed'), WITHOUT_TEXT),
      },
      // It keeps its status, as a review may rest on it.
      { by: MODERATOR, from: CLOSED, effect: (moment) => both(stopSharing(moment), WITHOUT_TEXT) },
    ],
  },

  remove_application: {
    rows: [
      ...parting(MODERATOR).map(adding(WITHOUT_MESSAGE)),
      {
        by: MODERATOR,
        from: ['applied', 'withdrawn'],
        to: ['rejected'],
        effect: () => ({ ...WITHOUT_MESSAGE, record: 'rejected' }),
      },
      {
        by: MODERATOR,
        from: ['rejected', 'out_of_touch', ...VISIT_FAILED, 'cancelled'],
        effect: () => WITHOUT_MESSAGE,
      },
    ],
  },
} satisfies Partial<Rules>;
