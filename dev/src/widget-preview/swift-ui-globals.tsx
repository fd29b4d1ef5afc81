import ArrowIcon from 'lucide-react-native/icons/rotate-cw';
import MoonIcon from 'lucide-react-native/icons/moon-star';
import type { CSSProperties, ReactNode } from 'react';

// Approximates with CSS the SwiftUI views and modifiers that the iOS layout uses.

type Modifier = CSSProperties & { minScale?: number };
type ViewProps = { modifiers?: Modifier[]; children?: ReactNode };
type StackProps = ViewProps & { alignment?: 'leading'; spacing: number };
type FrameOptions = { width?: number; height?: number; maxHeight?: number; alignment?: string };

const FONT_WEIGHTS = { regular: 400, semibold: 600, bold: 700, heavy: 800 };

function mergeModifiers(modifiers: Modifier[] = []): Modifier {
  return Object.assign({}, ...modifiers);
}

function shrinkToFit(element: HTMLElement | null, fontSize: number, minScale: number): void {
  if (!element) return;
  for (let size = fontSize; size >= fontSize * minScale; size -= 0.5) {
    element.style.fontSize = `${size}px`;
    if (element.scrollHeight <= element.clientHeight + size / 2) return;
  }
}

function Text({ modifiers, children }: ViewProps) {
  const { minScale = 1, ...style } = mergeModifiers(modifiers);
  return (
    <span
      ref={(element) => shrinkToFit(element, Number(style.fontSize), minScale)}
      style={{
        display: '-webkit-box',
        WebkitBoxOrient: 'vertical',
        WebkitLineClamp: 1,
        overflow: 'hidden',
        overflowWrap: 'anywhere',
        whiteSpace: 'pre-line',
        lineHeight: 1.2,
        ...style,
      }}
    >
      {children}
    </span>
  );
}

function HStack({ spacing, modifiers, children }: StackProps) {
  const style = mergeModifiers(modifiers);
  // A stack that has padding is a badge, which hugs its text. Any other one holds a Spacer.
  const width = style.padding ? undefined : '100%';
  return (
    <div style={{ display: 'flex', alignItems: 'center', gap: spacing, width, ...style }}>
      {children}
    </div>
  );
}

function VStack({ alignment, spacing, modifiers, children }: StackProps) {
  const alignItems = alignment === 'leading' ? 'flex-start' : 'center';
  return (
    <div
      style={{
        display: 'flex',
        flexDirection: 'column',
        alignItems,
        alignSelf: 'stretch',
        gap: spacing,
        minWidth: 0,
        ...mergeModifiers(modifiers),
      }}
    >
      {children}
    </div>
  );
}

function Image({ systemName, size, color }: { systemName: string; size: number; color: string }) {
  const Icon = systemName === 'moon.stars' ? MoonIcon : ArrowIcon;
  return <Icon size={size + 4} color={color} />;
}

function getFrameStyle({ width, height, maxHeight, alignment }: FrameOptions): Modifier {
  if (width !== undefined) return { width, height, flexShrink: 0 };
  const isTopAligned = maxHeight !== undefined && alignment === 'topLeading';
  return { flex: '1 1 0', justifyContent: isTopAligned ? 'flex-start' : 'center' };
}

export const SWIFT_UI_GLOBALS = {
  Text,
  HStack,
  VStack,
  Image,
  Link: ({ children }: ViewProps) => children,
  Spacer: () => <div style={{ flex: 1 }} />,
  Capsule: ({ modifiers }: ViewProps) => (
    <div style={{ borderRadius: 99, background: 'currentColor', ...mergeModifiers(modifiers) }} />
  ),
  background: (color: string) => ({ background: color }),
  containerBackground: (color: string) => ({ background: color, height: '100%' }),
  cornerRadius: (radius: number) => ({ borderRadius: radius }),
  font: ({ size, weight }: { size: number; weight: keyof typeof FONT_WEIGHTS }) => ({
    fontSize: size,
    fontWeight: FONT_WEIGHTS[weight],
  }),
  foregroundStyle: (color: string) => ({ color }),
  frame: getFrameStyle,
  layoutPriority: () => ({ flexShrink: 0 }),
  lineLimit: (lineCount: number) => ({ WebkitLineClamp: lineCount }),
  minimumScaleFactor: (minScale: number) => ({ minScale }),
  multilineTextAlignment: (textAlign: 'center') => ({ textAlign }),
  padding: ({ horizontal, vertical }: { horizontal: number; vertical: number }) => ({
    padding: `${vertical}px ${horizontal}px`,
  }),
  widgetURL: () => ({}),
};
