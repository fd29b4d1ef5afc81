import type { LmsOutcome } from '../../jobs/lms-sync/lms-queue';

/** A key of `lms.problem`. */
export type LmsProblem =
  Exclude<LmsOutcome['kind'], 'listed' | 'skipped'> | 'unreachable' | 'unreadable';

export function getLmsProblem(outcome: LmsOutcome | undefined): LmsProblem | null {
  if (outcome === undefined || outcome.kind === 'listed' || outcome.kind === 'skipped') return null;
  if (outcome.kind !== 'error') return outcome.kind;
  return outcome.reason === 'network' || outcome.reason === 'timeout'
    ? 'unreachable'
    : 'unreadable';
}
