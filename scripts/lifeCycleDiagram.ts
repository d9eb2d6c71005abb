import { groupBy, uniq } from 'es-toolkit';
import { ASSIGNED, VISIT_AHEAD, VISIT_BEHIND, VISIT_LIVE, type JobState } from '@/domain/lifecycle/state';
import { LIFE_CYCLE } from '@/domain/lifecycle/table';

/** Drawn as boxes around their states, so that an event from all of them is one arrow. Outermost first. */
const GROUPS: Record<string, readonly JobState[]> = {
  assigned: ASSIGNED,
  ahead: VISIT_AHEAD,
  behind: VISIT_BEHIND,
};

/** What the passing of time does by itself: every reader works these out in `stateOf`. */
const BY_TIME = ['open --> expired', 'scheduled --> due', 'unscheduled --> overdue', 'due --> overdue'];

function grouped(states: readonly JobState[]): string[] {
  return Object.entries(GROUPS).reduce<string[]>(
    (names, [group, members]) =>
      members.every((member) => names.includes(member))
        ? [group, ...names.filter((name) => !members.some((member) => member === name))]
        : names,
    [...states],
  );
}

/** The rows of the table that move a job to another state, as Mermaid. */
export function lifeCycleDiagram(): string {
  const moves = Object.entries(LIFE_CYCLE).flatMap(([event, { rows }]) =>
    rows.flatMap(({ from, to = [] }) =>
      grouped(from).flatMap((start) => to.map((end) => ({ arrow: `${start} --> ${end}`, event }))),
    ),
  );
  const arrows = Object.entries(groupBy(moves, ({ arrow }) => arrow)).map(
    ([arrow, same]) => `${arrow}: ${uniq(same.map(({ event }) => event)).join(', ')}`,
  );
  const box = (name: string, lines: readonly string[]): string[] => [
    `state ${name} {`,
    ...lines.map((line) => `  ${line}`),
    '}',
  ];
  const lines = [
    ...box('assigned', [
      ...box('ahead', VISIT_AHEAD),
      ...box('behind', VISIT_BEHIND),
      ...ASSIGNED.slice(VISIT_LIVE.length),
    ]),
    '[*] --> open: post',
    ...BY_TIME.map((arrow) => `${arrow}: time passes`),
    ...arrows,
  ];
  return ['stateDiagram-v2', ...lines.map((line) => `  ${line}`)].join('\n');
}
