import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldError } from './field-error';
import { FieldIcon } from './field-icon';
import type { IconComponent } from './icon';
import { Text } from './text';
import { SPACING } from './tokens';

const LINE_PADDING = SPACING.sm;
const LABEL_PADDING = 9;

type FieldRowProps = { icon: IconComponent; label: string; error?: string; children: ReactNode };

/** A labelled row of controls, which wrap below the label when they do not fit beside it. */
export function FieldRow({ icon, label, error, children }: FieldRowProps) {
  return (
    <View style={styles.row}>
      <FieldIcon
        icon={icon}
        color={error === undefined ? 'textSecondary' : 'danger'}
        topOffset={LINE_PADDING + LABEL_PADDING}
      />
      <View style={styles.column}>
        <View style={styles.line}>
          <Text style={styles.label}>{label}</Text>
          <View style={styles.controls}>{children}</View>
        </View>
        <FieldError message={error} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md, paddingHorizontal: SPACING.lg },
  column: { flex: 1 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    paddingVertical: LINE_PADDING,
  },
  label: { paddingVertical: LABEL_PADDING },
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    maxWidth: '100%',
  },
});
