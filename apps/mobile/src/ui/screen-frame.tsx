import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from './theme';
import { SCREEN_MARGIN, SPACING } from './tokens';
import { useRefreshControl } from './use-refresh-control';

const FOCUSED_INPUT_MARGIN = 40;
const FOOTER_CLEARANCE = 80;

export type ScreenContentProps = {
  children: ReactNode;
  /** When false, `children` fill the screen without margins and handle their own scrolling. */
  isScrollable?: boolean;
  /** Fixed below the title. */
  toolbar?: ReactNode;
  /** Fixed at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Drawn behind everything, including the status bar. */
  backdrop?: ReactNode;
  onRefresh?: () => Promise<unknown>;
  /** Receives the vertical offset of the scrolling content. */
  onScroll?: (offsetY: number) => void;
};

type ScreenFrameProps = ScreenContentProps & { header: ReactNode; bottomInset: number };

export function ScreenFrame({
  header,
  bottomInset,
  children,
  isScrollable = true,
  toolbar,
  footer,
  backdrop,
  onRefresh,
  onScroll,
}: ScreenFrameProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);

  return (
    <View style={styles.screen}>
      {backdrop && <View style={styles.backdrop}>{backdrop}</View>}
      <View style={{ paddingTop: Math.max(insets.top, SPACING.sm) }}>{header}</View>
      {toolbar && <View style={styles.toolbar}>{toolbar}</View>}
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={FOCUSED_INPUT_MARGIN + (footer ? FOOTER_CLEARANCE : 0)}
          keyboardDismissMode="interactive"
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          scrollEventThrottle={16}
          onScroll={onScroll && (({ nativeEvent }) => onScroll(nativeEvent.contentOffset.y))}
          style={styles.body}
          contentContainerStyle={[
            styles.content,
            { paddingBottom: SPACING.lg + (footer ? 0 : bottomInset) },
          ]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.body}>{children}</View>
      )}
      {footer && (
        <KeyboardStickyView offset={{ opened: Math.max(0, bottomInset - SPACING.md) }}>
          <View style={[styles.footer, { paddingBottom: Math.max(bottomInset, SPACING.md) }]}>
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  backdrop: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  toolbar: { gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.md },
  body: { flex: 1 },
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN },
  footer: {
    gap: 10,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.md,
    backgroundColor: colors.background,
  },
}));
