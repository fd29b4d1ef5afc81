// The widget library calls these components as plain functions, without React's hooks.
'use no memo';

import { FlexWidget, SvgWidget, TextWidget, type HexColor } from 'react-native-android-widget';

import type {
  ItemViewModel,
  MessageViewModel,
  WidgetPalette,
  WidgetRow,
  WidgetViewModel,
} from './widget-view-model';

// In dp, at the default font size. The layout cannot measure, so it budgets with these.
const TWO_PANEL_MIN_WIDTH = 260;
const COMPACT_MAX_HEIGHT = 135;
const ITEM_FIXED_HEIGHT = 93;
const AGENDA_FIXED_HEIGHT = 44;
const TITLE_LINE_HEIGHT = 21;
const BADGE_HEIGHT = 23;
const ROW_HEIGHT = 41;
const CORNER_RADIUS = 22;
// In characters. A location such as 中央図書館 2階 needs a smaller size than a room number.
const MAX_LARGE_TEXT_LENGTH = 6;

const ICON_PATHS = {
  no_classes: 'M20 14.5A8.5 8.5 0 1 1 9.5 4a7 7 0 0 0 10.5 10.5ZM18 3v5M15.5 5.5h5',
  expired: 'M20 12a8 8 0 1 1-2.6-5.9L20 8.5M20 3.5v5h-5',
};

type LabelProps = {
  text: string;
  size: number;
  weight: '400' | '600' | '700' | '800';
  color: HexColor;
  lineCount?: number;
};

function Label({ text, size, weight, color, lineCount = 1 }: LabelProps) {
  return (
    <TextWidget
      text={text}
      maxLines={lineCount}
      truncate="END"
      style={{ fontSize: size, fontWeight: weight, color }}
    />
  );
}

function Badge({ text, color, fillColor }: { text: string; color: HexColor; fillColor: HexColor }) {
  return (
    <FlexWidget
      style={{
        marginTop: 3,
        paddingHorizontal: 8,
        paddingVertical: 2,
        borderRadius: 10,
        backgroundColor: fillColor,
      }}
    >
      <Label text={text} size={10} weight="700" color={color} />
    </FlexWidget>
  );
}

function ItemPanel({ item, height }: { item: ItemViewModel; height: number }) {
  const color = item.textColor;
  const isCompact = height <= COMPACT_MAX_HEIGHT;
  const substituteText = isCompact ? null : item.substituteText;
  const titleHeight = height - ITEM_FIXED_HEIGHT - (substituteText ? BADGE_HEIGHT : 0);
  const titleLineCount = Math.max(1, Math.floor(titleHeight / TITLE_LINE_HEIGHT));
  const primarySize = isCompact || item.primaryText.length > MAX_LARGE_TEXT_LENGTH ? 18 : 26;
  return (
    <FlexWidget
      style={{
        flex: 1,
        width: 0,
        height: 'match_parent',
        padding: isCompact ? 10 : 14,
        backgroundColor: item.fillColor,
      }}
    >
      <FlexWidget style={{ flex: 1, height: 0, width: 'match_parent' }}>
        <Label text={item.heading} size={11} weight="600" color={color} />
        {substituteText && (
          <Badge text={substituteText} color={color} fillColor={item.palette.surface} />
        )}
        <Label text={item.title} size={15} weight="700" color={color} lineCount={titleLineCount} />
      </FlexWidget>
      <Label text={item.primaryText} size={primarySize} weight="800" color={color} />
      <Label text={item.secondaryText} size={12} weight="600" color={color} />
    </FlexWidget>
  );
}

function AgendaRow({ row, palette }: { row: WidgetRow; palette: WidgetPalette }) {
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: row.url }}
      accessibilityLabel={`${row.title}, ${row.detail}`}
      style={{ width: 'match_parent', flexDirection: 'row', alignItems: 'center', paddingTop: 6 }}
    >
      <FlexWidget
        style={{
          width: 4,
          height: 28,
          marginRight: 7,
          borderRadius: 2,
          backgroundColor: row.color,
        }}
      />
      <FlexWidget style={{ flex: 1, width: 0 }}>
        <Label text={row.title} size={13} weight="700" color={palette.text} />
        <Label text={row.detail} size={11} weight="400" color={palette.textSecondary} />
      </FlexWidget>
    </FlexWidget>
  );
}

function AgendaPanel({ item, height }: { item: ItemViewModel; height: number }) {
  const { palette, laterRows, deadlineText } = item;
  const rowsHeight = height - AGENDA_FIXED_HEIGHT - (deadlineText ? BADGE_HEIGHT : 0);
  const rows = laterRows.slice(0, Math.max(1, Math.floor(rowsHeight / ROW_HEIGHT)));
  const hiddenRowCount = laterRows.length - rows.length;
  const padding = height <= COMPACT_MAX_HEIGHT ? 10 : 14;
  return (
    <FlexWidget style={{ flex: 1, width: 0, height: 'match_parent', padding }}>
      <FlexWidget style={{ width: 'match_parent', flexDirection: 'row' }}>
        <FlexWidget style={{ flex: 1, width: 0 }}>
          <Label text={item.dateText} size={11} weight="600" color={palette.textSecondary} />
        </FlexWidget>
        {hiddenRowCount > 0 && (
          <Label text={`+${hiddenRowCount}`} size={11} weight="600" color={palette.textSecondary} />
        )}
      </FlexWidget>
      <FlexWidget
        style={{ flex: 1, height: 0, width: 'match_parent', paddingTop: rows.length > 0 ? 0 : 6 }}
      >
        {rows.map((row, index) => (
          <AgendaRow key={index} row={row} palette={palette} />
        ))}
        {rows.length === 0 && (
          <Label
            text={item.noLaterRowsText}
            size={13}
            weight="400"
            color={palette.textSecondary}
            lineCount={2}
          />
        )}
      </FlexWidget>
      {deadlineText && (
        <Badge text={deadlineText} color={palette.warning} fillColor={palette.warningBackground} />
      )}
    </FlexWidget>
  );
}

function MessagePanel({ viewModel, height }: { viewModel: MessageViewModel; height: number }) {
  const { kind, message, palette } = viewModel;
  const deadlineText = height <= COMPACT_MAX_HEIGHT ? null : viewModel.deadlineText;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24" fill="none" stroke="${palette.accent}" stroke-width="2" stroke-linecap="round" stroke-linejoin="round"><path d="${ICON_PATHS[kind]}"/></svg>`;
  return (
    <FlexWidget
      style={{
        width: 'match_parent',
        height: 'match_parent',
        padding: 6,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <SvgWidget svg={svg} style={{ width: 30, height: 30 }} />
      <TextWidget
        text={message}
        style={{
          marginVertical: 5,
          fontSize: 14,
          fontWeight: '700',
          textAlign: 'center',
          color: palette.text,
        }}
      />
      {deadlineText && (
        <Badge text={deadlineText} color={palette.warning} fillColor={palette.warningBackground} />
      )}
    </FlexWidget>
  );
}

type AndroidWidgetLayoutProps = { viewModel: WidgetViewModel; width: number; height: number };

export function AndroidWidgetLayout({ viewModel, width, height }: AndroidWidgetLayoutProps) {
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: viewModel.url }}
      accessibilityLabel={viewModel.accessibilityLabel}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        flexDirection: 'row',
        overflow: 'hidden',
        borderRadius: CORNER_RADIUS,
        backgroundColor: viewModel.palette.surface,
      }}
    >
      {viewModel.kind === 'item' ? (
        <ItemPanel item={viewModel} height={height} />
      ) : (
        <MessagePanel viewModel={viewModel} height={height} />
      )}
      {viewModel.kind === 'item' && width >= TWO_PANEL_MIN_WIDTH && (
        <AgendaPanel item={viewModel} height={height} />
      )}
    </FlexWidget>
  );
}
