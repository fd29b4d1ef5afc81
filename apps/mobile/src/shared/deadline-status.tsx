import { getTimeLeft, type TimeLeft } from '@campus/domain/assignments/deadline';
import type { Instant } from '@campus/domain/time';

import { useClockValue, useToday } from '../data/device-hooks';
import { useFormatters } from '../i18n/i18n-provider';
import { Text } from '../ui/text';
import { describeDeadline } from './deadline-text';

/** Subscribes to each field, so that a row renders again only when its text changes. */
function useTimeLeft(dueAt: Instant): TimeLeft {
  const isOverdue = useClockValue((now) => getTimeLeft(dueAt, now).isOverdue);
  const unit = useClockValue((now) => getTimeLeft(dueAt, now).unit);
  const count = useClockValue((now) => getTimeLeft(dueAt, now).count);
  return { isOverdue, unit, count };
}

export function DeadlineStatus({ dueAt }: { dueAt: Instant }) {
  const deadline = { dueAt, timeLeft: useTimeLeft(dueAt), today: useToday() };
  const { timeLeft, dueTime, color } = describeDeadline(deadline, useFormatters());
  return (
    <>
      <Text variant="label" weight="bold" color={color}>
        {timeLeft}
      </Text>
      <Text variant="caption" color="textSecondary" isTabular>
        {dueTime}
      </Text>
    </>
  );
}
