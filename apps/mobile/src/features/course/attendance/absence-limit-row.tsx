import type { AbsenceAllowance } from '@campus/domain/courses/attendance';
import MinusIcon from 'lucide-react-native/icons/minus';
import PlusIcon from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../../ui/icon-button';
import { ListRow } from '../../../ui/list-row';
import { Text } from '../../../ui/text';
import { useIsLargeText } from '../../../ui/text-scale';

type AbsenceLimitRowProps = {
  allowance: AbsenceAllowance;
  classCount: number;
  onStep: (step: 1 | -1) => void;
};

export function AbsenceLimitRow({ allowance, classCount, onStep }: AbsenceLimitRowProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { limit, defaultLimit } = allowance;

  const stepper = (
    <View style={styles.stepper}>
      <IconButton
        variant="secondary"
        icon={MinusIcon}
        label={t('course.attendance.decreaseLimit')}
        isDisabled={limit === 0}
        onPress={() => onStep(-1)}
      />
      <Text variant="headerTitle" align="center" aria-live="polite" isTabular style={styles.value}>
        {limit}
      </Text>
      <IconButton
        variant="secondary"
        icon={PlusIcon}
        label={t('course.attendance.increaseLimit')}
        isDisabled={limit >= classCount}
        onPress={() => onStep(1)}
      />
    </View>
  );

  return (
    <ListRow
      title={t('course.attendance.limit')}
      subtitle={
        limit === defaultLimit
          ? t('course.attendance.defaultLimitHint', { classCount: String(classCount) })
          : t('course.attendance.customLimitHint', { defaultLimit: String(defaultLimit) })
      }
      trailing={!isLargeText && stepper}
    >
      {isLargeText && stepper}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  value: { minWidth: 36, paddingHorizontal: 6 },
});
