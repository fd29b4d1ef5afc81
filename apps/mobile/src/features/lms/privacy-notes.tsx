import SchoolIcon from 'lucide-react-native/icons/school';
import ShieldCheckIcon from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '../../ui/icon-tile';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';

const NOTES = [
  { name: 'storage', icon: ShieldCheckIcon },
  { name: 'transfer', icon: SchoolIcon },
] as const;

export function PrivacyNotes() {
  const { t } = useTranslation();
  return (
    <View style={styles.notes}>
      {NOTES.map(({ name, icon }) => (
        <View key={name} style={styles.note}>
          <IconTile icon={icon} tint="success" size={36} />
          <View style={styles.texts}>
            <Text variant="label" weight="bold">
              {t(`lms.privacy.${name}Title`)}
            </Text>
            <Text variant="caption" color="textSecondary">
              {t(`lms.privacy.${name}Body`)}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  notes: { gap: SPACING.md, paddingHorizontal: SPACING.xs, paddingVertical: SPACING.sm },
  note: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
});
