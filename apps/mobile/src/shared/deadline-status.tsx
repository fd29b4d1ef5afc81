import type { Instant } from '@campus/domain/time';

import { useNow } from '../data/device-hooks';
import { useFormatters } from '../i18n/i18n-provider';
import { Text } from '../ui/text';
import { describeDeadline } from './deadline-text';

export function DeadlineStatus({ dueAt }: { dueAt: Instant }) {
  const { timeLeft, dueTime, color } = describeDeadline(dueAt, useNow(), useFormatters());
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
