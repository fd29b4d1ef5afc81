import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Pressable } from './pressable';
import { SheetWindow } from './sheet-window';
import { Text } from './text';
import { createThemedStyles } from './theme';
import { SheetToastHost } from './toast-host';
import { RADII, SCREEN_MARGIN, SPACING } from './tokens';
import { useSheetMotion } from './use-sheet-motion';

type SheetProps = {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  message?: string;
  children?: ReactNode;
  /** Fixed below the scrolling content. */
  footer?: ReactNode;
};

export function Sheet(props: SheetProps) {
  // The last props of the open sheet keep its content in place during the exit animation.
  const [visibleProps, setVisibleProps] = useState<SheetProps | null>(null);
  if (props.isOpen && props !== visibleProps) setVisibleProps(props);

  if (visibleProps === null) return null;
  return (
    <SheetPanel {...visibleProps} isOpen={props.isOpen} onHidden={() => setVisibleProps(null)} />
  );
}

function SheetPanel({
  isOpen,
  onClose,
  onHidden,
  title,
  message,
  children,
  footer,
}: SheetProps & { onHidden: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const motion = useSheetMotion({ isOpen, onClose, onHidden });

  return (
    <SheetWindow label={title} onRequestClose={onClose}>
      <GestureHandlerRootView
        testID="sheet"
        aria-hidden={!isOpen}
        onAccessibilityEscape={onClose}
        style={[styles.fill, !isOpen && styles.closing]}
      >
        <Animated.View style={[styles.scrim, motion.scrimStyle]}>
          <Pressable aria-label={t('common.close')} onPress={onClose} style={styles.fill} />
        </Animated.View>
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.container, { paddingTop: insets.top + SPACING.xl }]}
        >
          <Animated.View
            onLayout={motion.measurePanel}
            style={[
              styles.panel,
              { paddingBottom: Math.max(insets.bottom, SPACING.lg) },
              motion.panelStyle,
            ]}
          >
            <GestureDetector gesture={motion.dragGesture}>
              <View collapsable={false} style={styles.header}>
                <View style={styles.handle} />
                <Text role="heading" variant="sheetTitle">
                  {title}
                </Text>
              </View>
            </GestureDetector>
            <ScrollView
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              style={styles.scrollView}
              contentContainerStyle={styles.content}
            >
              {message !== undefined && (
                <Text variant="label" weight="regular" color="textSecondary" style={styles.message}>
                  {message}
                </Text>
              )}
              {children}
            </ScrollView>
            {footer && <View style={styles.footer}>{footer}</View>}
          </Animated.View>
        </KeyboardAvoidingView>
        {isOpen && <SheetToastHost />}
      </GestureHandlerRootView>
    </SheetWindow>
  );
}

const useStyles = createThemedStyles(({ colors, colorScheme }) => ({
  fill: { flex: 1 },
  closing: { pointerEvents: 'none' },
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.background,
    // The dark panel is as dark as the scrim, so an outline marks its edge.
    boxShadow: colorScheme === 'dark' ? `0 -1px 0 ${colors.border}` : undefined,
  },
  header: { paddingHorizontal: SCREEN_MARGIN + SPACING.xs, paddingBottom: SPACING.md },
  handle: {
    alignSelf: 'center',
    width: 38,
    height: 5,
    marginTop: SPACING.sm,
    marginBottom: SPACING.lg,
    borderRadius: RADII.capsule,
    backgroundColor: colors.controlBorder,
    opacity: 0.4,
  },
  scrollView: { flexGrow: 0, marginTop: -SPACING.sm },
  content: { gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.sm },
  message: { marginTop: -SPACING.sm, paddingHorizontal: SPACING.xs },
  footer: { gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.lg },
}));
