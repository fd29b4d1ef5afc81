import type { AttendanceStatus } from '@campus/domain/courses/registration';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../ui/icon';
import { Pressable } from '../../../ui/pressable';
import { Text } from '../../../ui/text';
import { useIsLargeText } from '../../../ui/text-scale';
import { useTheme } from '../../../ui/theme';
import { RADII, SPACING } from '../../../ui/tokens';
import { STATUS_STYLES } from './status-styles';

const STATUSES: readonly AttendanceStatus[] = ['present', 'late', 'absent', 'canceled'];

type StatusPickerProps = {
  value: AttendanceStatus | null;
  /** Receives null when the checked status is pressed again. */
  onChange: (status: AttendanceStatus | null) => void;
};

export function StatusPicker({ value, onChange }: StatusPickerProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();

  return (
    <View style={styles.row}>
      {STATUSES.map((status) => {
        const { icon, tone } = STATUS_STYLES[status];
        const isChecked = status === value;
        return (
          <Pressable
            key={status}
            role="checkbox"
            aria-checked={isChecked}
            onPress={() => onChange(isChecked ? null : status)}
            style={[
              styles.option,
              isLargeText && styles.wideOption,
              { backgroundColor: isChecked ? colors[tone] : colors.surfaceMuted },
            ]}
          >
            <Icon icon={icon} size={17} color={isChecked ? 'surface' : tone} strokeWidth={2.8} />
            <Text variant="caption" weight="bold" color={isChecked ? 'surface' : 'text'}>
              {t(`course.attendance.${status}`)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  option: {
    flexGrow: 1,
    flexBasis: '20%',
    alignItems: 'center',
    gap: 2,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.tile,
  },
  wideOption: { flexBasis: '40%' },
});
