import type { Assignment } from '@campus/domain/assignments/assignment';
import { getTimeLeft } from '@campus/domain/assignments/deadline';
import { toLocalDate } from '@campus/domain/time';
import ExternalLinkIcon from 'lucide-react-native/icons/external-link';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../data/app-context-hooks';
import { useNow } from '../../data/device-hooks';
import { useFormatters } from '../../i18n/i18n-provider';
import { describeDeadline } from '../../shared/deadline-text';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { HueBar } from '../../ui/hue-bar';
import { Text } from '../../ui/text';
import type { Tint } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';

/** The fields that manaba controls, which the student cannot edit. */
export function SyncedAssignmentCard({ assignment, tint }: { assignment: Assignment; tint: Tint }) {
  const formatters = useFormatters();
  const { t, formatDateTime } = formatters;
  const { device, lms } = useServices();
  const now = useNow();
  const { title, dueAt, externalId, completedAt, completionReason } = assignment;
  const deadline =
    dueAt !== null && completedAt === null
      ? describeDeadline(
          { dueAt, timeLeft: getTimeLeft(dueAt, now), today: toLocalDate(now) },
          formatters,
        )
      : null;

  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <HueBar hue={tint} />
        <View style={styles.texts}>
          <Text role="heading" variant="sheetTitle" selectable>
            {title}
          </Text>
          <View style={styles.deadline}>
            <Text color="textSecondary">
              {dueAt === null ? t('assignments.groups.undated') : formatDateTime(dueAt)}
            </Text>
            {deadline && (
              <Text weight="bold" color={deadline.color}>
                {deadline.timeLeft}
              </Text>
            )}
          </View>
        </View>
      </View>
      {externalId !== null && (
        <Button
          variant="tinted"
          size="medium"
          icon={ExternalLinkIcon}
          label={t('assignments.editor.openInManaba')}
          onPress={() => void device.openInAppBrowser(lms.getAssignmentUrl(externalId))}
        />
      )}
      <Text variant="caption" color="textSecondary" align="center">
        {completionReason === 'unlisted'
          ? t('assignments.completed.unlisted')
          : t('assignments.editor.syncedHint')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  summary: { flexDirection: 'row', gap: SPACING.md },
  texts: { flex: 1, gap: 2 },
  deadline: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
