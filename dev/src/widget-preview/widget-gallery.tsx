import type { Instant } from '@campus/domain/time';
import type { WidgetSnapshot } from '@campus/domain/widget/widget-snapshot';
import { AndroidWidgetLayout } from '@campus/mobile/src/platform/widget/android-widget-layout';
import { buildIosWidgetProps } from '@campus/mobile/src/platform/widget/ios-widget-props';
import { buildWidgetViewModel } from '@campus/mobile/src/platform/widget/widget-view-model';
import type { ColorScheme } from '@campus/mobile/src/ui/tokens';
import { loadIosLayout } from '@campus/mobile/test/load-ios-layout';
import type { WidgetFamily } from 'expo-widgets';
import type { CSSProperties, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { AndroidTree } from './android-tree';
import { SWIFT_UI_GLOBALS } from './swift-ui-globals';

const renderIosLayout = loadIosLayout(SWIFT_UI_GLOBALS);

const WALLPAPERS = {
  light: 'linear-gradient(160deg, #5B43B8, #8C4A9E 60%, #9C5468)',
  dark: 'linear-gradient(160deg, #2E2260, #45254F 60%, #4A2A36)',
};

const GALLERY_STYLE: CSSProperties = {
  display: 'flex',
  flexWrap: 'wrap',
  justifyContent: 'center',
  alignContent: 'center',
  gap: '14px 16px',
  minHeight: '100%',
  maxWidth: 400,
  boxSizing: 'border-box',
  margin: 'auto',
  padding: 8,
  color: 'white',
  fontSize: 15,
};

// In points, from Apple's Human Interface Guidelines.
const WIDGET_SIZES = {
  regular: { small: 158, mediumWidth: 338 },
  narrow: { small: 141, mediumWidth: 292 },
};
const REGULAR_MIN_SCREEN_WIDTH = 360;

type FrameProps = {
  label: string;
  width: number;
  height: number;
  radius?: number;
  children: ReactNode;
};

function Frame({ label, width, height, radius = 0, children }: FrameProps) {
  return (
    <figure style={{ margin: 0, width, maxWidth: '100%' }}>
      <div style={{ display: 'flex', height, borderRadius: radius, overflow: 'hidden' }}>
        {children}
      </div>
      <figcaption style={{ marginTop: 4, fontSize: 11, textAlign: 'center' }}>{label}</figcaption>
    </figure>
  );
}

type WidgetGalleryProps = { snapshot: WidgetSnapshot; now: Instant; colorScheme: ColorScheme };

/** Draws both platforms' real layout code at each size. Fonts and text fitting are approximate. */
export function WidgetGallery({ snapshot, now, colorScheme }: WidgetGalleryProps) {
  const isNarrow = useWindowDimensions().width < REGULAR_MIN_SCREEN_WIDTH;
  const { small, mediumWidth } = isNarrow ? WIDGET_SIZES.narrow : WIDGET_SIZES.regular;

  function drawIos(widgetFamily: WidgetFamily) {
    return renderIosLayout(buildIosWidgetProps(snapshot, now), {
      widgetFamily,
      colorScheme,
      widgetRenderingMode: 'fullColor',
      configuration: undefined,
    });
  }

  function drawAndroid(label: string, width: number, height: number) {
    const viewModel = buildWidgetViewModel(snapshot, now, colorScheme);
    return (
      <Frame label={label} width={width} height={height}>
        <AndroidTree>
          <AndroidWidgetLayout viewModel={viewModel} width={width} height={height} />
        </AndroidTree>
      </Frame>
    );
  }

  return (
    <div style={{ ...GALLERY_STYLE, background: WALLPAPERS[colorScheme] }}>
      <Frame label="iOS small" width={small} height={small} radius={24}>
        {drawIos('systemSmall')}
      </Frame>
      {drawAndroid('Android 2 × 2', small, small)}
      <Frame label="iOS medium" width={mediumWidth} height={small} radius={24}>
        {drawIos('systemMedium')}
      </Frame>
      {drawAndroid('Android 4 × 2', mediumWidth, small + 22)}
      <Frame label="iOS lock screen" width={160} height={110}>
        {drawIos('accessoryRectangular')}
      </Frame>
      {drawAndroid('Android smallest', 110, 110)}
      <Frame label="iOS lock screen, inline" width={257} height={18}>
        <div style={{ minWidth: 0 }}>{drawIos('accessoryInline')}</div>
      </Frame>
    </div>
  );
}
