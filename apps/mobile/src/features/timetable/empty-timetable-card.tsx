import { router } from 'expo-router';
import DownloadIcon from 'lucide-react-native/icons/download';
import SparklesIcon from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { IconTile } from '../../ui/icon-tile';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';
import { MAX_CARD_TEXT_SCALE } from './card-detail';

export function EmptyTimetableCard() {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <View style={styles.message}>
        <IconTile icon={SparklesIcon} tint="accent" />
        <Text variant="label" maxScale={MAX_CARD_TEXT_SCALE} style={styles.text}>
          {t('timetable.emptyTitle')}
        </Text>
      </View>
      <Button
        label={t('timetable.importCourses')}
        icon={DownloadIcon}
        variant="tinted"
        size="medium"
        onPress={() => router.navigate('/import-courses')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, padding: SPACING.md },
  message: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
