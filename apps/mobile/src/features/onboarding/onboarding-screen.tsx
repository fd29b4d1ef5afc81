import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import ArchiveRestoreIcon from 'lucide-react-native/icons/archive-restore';
import LanguagesIcon from 'lucide-react-native/icons/languages';
import ShieldCheckIcon from 'lucide-react-native/icons/shield-check';
import { useEffect, useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppMutation } from '../../data/app-context-hooks';
import { updateSettings } from '../../data/settings/settings';
import { useSettings } from '../../data/settings/settings-hooks';
import { useFormatters } from '../../i18n/i18n-provider';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { ScreenFrame } from '../../ui/screen-frame';
import { Text } from '../../ui/text';
import { useIsLargeText } from '../../ui/text-scale';
import { useTheme } from '../../ui/theme';
import { SCREEN_MARGIN, SPACING } from '../../ui/tokens';
import { FeatureCards } from './feature-cards';

const MIN_ILLUSTRATED_HEIGHT = 660;
/** Beyond this scale the subtitle wraps between its own line breaks. */
const MAX_CAPTION_SCALE = 1.3;

/** The screen to open above the timetable. */
type NextPath = '/lms-link' | '/backup' | null;

export function OnboardingScreen() {
  const { t, language } = useFormatters();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const { isOnboarded } = useSettings();
  const { mutate: saveSettings } = useAppMutation(updateSettings);
  const nextPathRef = useRef<NextPath>(null);

  // The tabs redirect here until they can read the saved setting, so navigation waits for it too.
  useEffect(() => {
    if (!isOnboarded) return;
    router.dismissTo('/');
    if (nextPathRef.current) router.navigate(nextPathRef.current);
  }, [isOnboarded]);

  function finishOnboarding(nextPath: NextPath): void {
    nextPathRef.current = nextPath;
    saveSettings({ isOnboarded: true });
  }

  return (
    <ScreenFrame
      bottomInset={insets.bottom}
      backdrop={
        <LinearGradient
          colors={[colors.accentBackground, colors.background]}
          style={styles.gradient}
        />
      }
      header={
        <View style={styles.header}>
          <Button
            label={t('backup.restoreShortcut')}
            icon={ArchiveRestoreIcon}
            variant="plain"
            size="medium"
            onPress={() => finishOnboarding('/backup')}
          />
          <Button
            label={t('onboarding.switchLanguage')}
            icon={LanguagesIcon}
            variant="plain"
            size="medium"
            onPress={() => saveSettings({ language: language === 'ja' ? 'en' : 'ja' })}
          />
        </View>
      }
    >
      {height >= MIN_ILLUSTRATED_HEIGHT && !isLargeText && <FeatureCards />}
      <View style={styles.introduction}>
        <Text role="heading" variant="screenTitle" size={32} maxScale={1.2}>
          {t('onboarding.title')}
        </Text>
        <Text color="textSecondary" size={16} maxScale={MAX_CAPTION_SCALE}>
          {t('onboarding.subtitle')}
        </Text>
      </View>
      <View style={styles.privacy}>
        <Icon icon={ShieldCheckIcon} size={15} color="textSecondary" />
        <Text
          variant="secondary"
          color="textSecondary"
          maxScale={MAX_CAPTION_SCALE}
          style={styles.privacyText}
        >
          {t('onboarding.privacy')}
        </Text>
      </View>
      <Button label={t('onboarding.link')} onPress={() => finishOnboarding('/lms-link')} />
      <Button
        label={t('onboarding.guest')}
        variant="surface"
        onPress={() => finishOnboarding(null)}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  gradient: { height: '60%' },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingHorizontal: SCREEN_MARGIN,
  },
  introduction: {
    flexGrow: 0.6,
    justifyContent: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.lg,
  },
  privacy: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    marginTop: 'auto',
  },
  privacyText: { flexShrink: 1 },
});
