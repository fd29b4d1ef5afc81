import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import { useEffect } from 'react';
import { Platform, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';

import { Icon } from './icon';
import { Pressable } from './pressable';
import { TAB_BAR_HEIGHT } from './tab-bar';
import { Text } from './text';
import { createThemedStyles } from './theme';
import { clearToastQueue, redisplayToast, type ToastContent } from './toast';
import { FLOATING_SHADOW, MIN_TOUCH_SIZE, RADII, SCREEN_MARGIN, SPACING } from './tokens';

const TOAST_CONFIG = {
  message: ({ isVisible, props }: ToastConfigParams<ToastContent>) =>
    isVisible && <ToastMessage {...props} />,
};

function ToastOutlet({ position }: { position: 'top' | 'bottom' }) {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();

  return (
    <Toast
      config={TOAST_CONFIG}
      type="message"
      position={position}
      topOffset={insets.top + SPACING.sm}
      bottomOffset={insets.bottom + TAB_BAR_HEIGHT + SPACING.lg}
      animationConfig={{ type: 'timing', duration: isMotionReduced ? 0 : 200 }}
    />
  );
}

/** A sheet's window covers the `ToastHost`, so this shows the toasts while the sheet is open. */
export function SheetToastHost() {
  useEffect(() => redisplayToast, []);
  return <ToastOutlet position="top" />;
}

export function ToastHost() {
  useEffect(() => clearToastQueue, []);
  const toast = <ToastOutlet position="bottom" />;

  // iOS draws native modal screens above the root view.
  if (Platform.OS !== 'ios') return toast;
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {toast}
    </FullWindowOverlay>
  );
}

function ToastMessage({ message, icon, action, isError = false }: ToastContent) {
  const styles = useStyles();

  return (
    <View style={styles.toast}>
      <Icon
        icon={icon ?? (isError ? CircleAlertIcon : CircleCheckIcon)}
        color={isError ? 'dangerInverse' : 'textInverse'}
      />
      <Text variant="label" color="textInverse" maxScale={1.5} style={styles.message}>
        {message}
      </Text>
      {action && (
        <Pressable
          hitSlop={SPACING.sm}
          onPress={() => {
            Toast.hide();
            action.onPress();
          }}
          style={styles.action}
        >
          <Text variant="label" weight="bold" color="accentInverse" maxScale={1.5}>
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  toast: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 48,
    marginHorizontal: SCREEN_MARGIN,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.banner,
    backgroundColor: colors.surfaceInverse,
    boxShadow: FLOATING_SHADOW,
  },
  message: { flex: 1, paddingVertical: SPACING.md },
  action: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
}));
