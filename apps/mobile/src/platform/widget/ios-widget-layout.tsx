import type * as SwiftUI from '@expo/ui/swift-ui';
import type * as SwiftUIModifiers from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactNode } from 'react';

import type { IosWidgetProps } from './ios-widget-props';
import type {
  ItemViewModel,
  MessageViewModel,
  WidgetRow,
  WidgetViewModel,
} from './widget-view-model';

// The widget's own JavaScript runtime defines these as globals.
declare const { Capsule, HStack, Image, Link, Spacer, Text, VStack }: typeof SwiftUI;
declare const {
  background,
  containerBackground,
  cornerRadius,
  font,
  foregroundStyle,
  frame,
  layoutPriority,
  lineLimit,
  minimumScaleFactor,
  multilineTextAlignment,
  padding,
  widgetURL,
}: typeof SwiftUIModifiers;

/**
 * The `widget` directive compiles this function to its source text, which the widget extension
 * evaluates. It can therefore use nothing from the module scope, and no Babel helper.
 */
export function renderIosWidget(props: IosWidgetProps, environment: WidgetEnvironment) {
  'widget';

  type TextStyle = {
    size: number;
    weight: 'regular' | 'semibold' | 'bold' | 'heavy';
    color: string;
  };

  const CLEAR = '#00000000';
  const family = environment.widgetFamily;
  const json = environment.colorScheme === 'dark' ? props.dark : props.light;
  if (!json)
    return <Image systemName="calendar" modifiers={[containerBackground(CLEAR, 'widget')]} />;
  const viewModel: WidgetViewModel = JSON.parse(json);
  const palette = viewModel.palette;

  // A tinted home screen keeps only each view's opacity, so a fill would hide the text on it.
  function getFill(color: string) {
    return background(environment.widgetRenderingMode === 'fullColor' ? color : CLEAR);
  }

  function renderText(text: string, style: TextStyle, lineCount: number) {
    return (
      <Text
        modifiers={[
          font({ size: style.size, weight: style.weight }),
          foregroundStyle(style.color),
          lineLimit(lineCount),
          minimumScaleFactor(style.size > 20 ? 0.55 : 0.85),
        ]}
      >
        {text}
      </Text>
    );
  }

  function renderBadge(text: string | null, color: string, fillColor: string) {
    if (!text) return null;
    return (
      <HStack
        modifiers={[padding({ horizontal: 8, vertical: 3 }), getFill(fillColor), cornerRadius(9)]}
      >
        {renderText(text, { size: 10, weight: 'bold', color }, 1)}
      </HStack>
    );
  }

  function getPanelModifiers(alignment: 'topLeading' | 'center', fillColor: string) {
    return [
      padding({ horizontal: 14, vertical: 13 }),
      frame({ maxWidth: Infinity, maxHeight: Infinity, alignment }),
      getFill(fillColor),
    ];
  }

  function renderItem(item: ItemViewModel) {
    const color = item.textColor;
    return (
      <VStack
        alignment="leading"
        spacing={0}
        modifiers={getPanelModifiers('topLeading', item.fillColor)}
      >
        <VStack alignment="leading" spacing={3}>
          {renderText(item.heading, { size: 11, weight: 'semibold', color }, 1)}
          {renderBadge(item.substituteText, color, palette.surface)}
          {renderText(item.title, { size: 15, weight: 'bold', color }, item.substituteText ? 2 : 3)}
        </VStack>
        <Spacer minLength={0} />
        <VStack alignment="leading" spacing={0} modifiers={[layoutPriority(1)]}>
          {renderText(item.primaryText, { size: 26, weight: 'heavy', color }, 1)}
          {renderText(item.secondaryText, { size: 12, weight: 'semibold', color }, 1)}
        </VStack>
      </VStack>
    );
  }

  function renderRow(row: WidgetRow, index: number) {
    return (
      <Link key={index} destination={row.url}>
        <HStack spacing={7}>
          <Capsule modifiers={[foregroundStyle(row.color), frame({ width: 4, height: 28 })]} />
          <VStack alignment="leading" spacing={0}>
            {renderText(row.title, { size: 13, weight: 'bold', color: palette.text }, 1)}
            {renderText(
              row.detail,
              { size: 11, weight: 'regular', color: palette.textSecondary },
              1,
            )}
          </VStack>
          <Spacer minLength={0} />
        </HStack>
      </Link>
    );
  }

  function renderAgenda(item: ItemViewModel) {
    const rows = item.laterRows.slice(0, item.deadlineText ? 2 : 3);
    const hiddenRowCount = item.laterRows.length - rows.length;
    const labelStyle: TextStyle = { size: 11, weight: 'semibold', color: palette.textSecondary };
    return (
      <VStack
        alignment="leading"
        spacing={0}
        modifiers={getPanelModifiers('topLeading', palette.surface)}
      >
        <VStack alignment="leading" spacing={6}>
          <HStack spacing={0}>
            {renderText(item.dateText, labelStyle, 1)}
            <Spacer minLength={0} />
            {hiddenRowCount > 0 && renderText('+' + hiddenRowCount, labelStyle, 1)}
          </HStack>
          {rows.length > 0
            ? rows.map(renderRow)
            : renderText(
                item.noLaterRowsText,
                { size: 13, weight: 'regular', color: palette.textSecondary },
                2,
              )}
        </VStack>
        <Spacer minLength={0} />
        {renderBadge(item.deadlineText, palette.warning, palette.warningBackground)}
      </VStack>
    );
  }

  function renderMessage(message: MessageViewModel) {
    const symbol = message.kind === 'expired' ? 'arrow.clockwise' : 'moon.stars';
    return (
      <VStack
        spacing={8}
        modifiers={getPanelModifiers('center', palette.surface).concat(
          multilineTextAlignment('center'),
        )}
      >
        <Image systemName={symbol} size={28} color={palette.accent} />
        {renderText(message.message, { size: 14, weight: 'bold', color: palette.text }, 2)}
        {renderBadge(message.deadlineText, palette.warning, palette.warningBackground)}
      </VStack>
    );
  }

  // The lock screen draws by luminance, so white gives full contrast in both colour schemes.
  function renderLockScreen() {
    const titleStyle: TextStyle = { size: 15, weight: 'bold', color: '#FFFFFF' };
    if (viewModel.kind !== 'item') return renderText(viewModel.message, titleStyle, 2);
    return (
      <VStack
        alignment="leading"
        spacing={0}
        modifiers={[frame({ maxWidth: Infinity, alignment: 'leading' })]}
      >
        {renderText(viewModel.heading, { size: 12, weight: 'semibold', color: '#FFFFFF' }, 1)}
        {renderText(viewModel.title, titleStyle, 1)}
        {renderText(viewModel.summary, { size: 17, weight: 'heavy', color: '#FFFFFF' }, 1)}
      </VStack>
    );
  }

  function renderRoot(backgroundColor: string, content: ReactNode, sideContent?: ReactNode) {
    return (
      <HStack
        spacing={0}
        modifiers={[containerBackground(backgroundColor, 'widget'), widgetURL(viewModel.url)]}
      >
        {content}
        {sideContent}
      </HStack>
    );
  }

  if (family === 'accessoryInline') {
    const text =
      viewModel.kind === 'item' ? viewModel.singleLineText : viewModel.message.replace('\n', '');
    return (
      <Text modifiers={[containerBackground(CLEAR, 'widget'), widgetURL(viewModel.url)]}>
        {text}
      </Text>
    );
  }
  if (family === 'accessoryRectangular') return renderRoot(CLEAR, renderLockScreen());
  if (viewModel.kind !== 'item') return renderRoot(palette.surface, renderMessage(viewModel));
  if (family === 'systemSmall') return renderRoot(viewModel.fillColor, renderItem(viewModel));
  return renderRoot(palette.surface, renderItem(viewModel), renderAgenda(viewModel));
}
