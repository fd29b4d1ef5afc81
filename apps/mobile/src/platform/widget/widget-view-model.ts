import type { Instant } from '@campus/domain/time';
import { getWidgetContent, type WidgetContent } from '@campus/domain/widget/widget-content';
import type { WidgetItem, WidgetSnapshot } from '@campus/domain/widget/widget-snapshot';

import { COLORS, HUE_COLORS, type ColorScheme } from '../../ui/tokens';
import { appScheme } from './identifiers.json';

type HexColor = `#${string}`;

export type WidgetPalette = Record<
  'surface' | 'text' | 'textSecondary' | 'accent' | 'warning' | 'warningBackground',
  HexColor
>;

export type WidgetRow = { title: string; detail: string; color: HexColor; url: string };

type ViewModelBase = {
  palette: WidgetPalette;
  url: string;
  accessibilityLabel: string;
  deadlineText: string | null;
};

export type ItemViewModel = ViewModelBase & {
  kind: 'item';
  fillColor: HexColor;
  textColor: HexColor;
  heading: string;
  substituteText: string | null;
  title: string;
  /** The largest text: the room, or the start time when there is no room. */
  primaryText: string;
  secondaryText: string;
  /** The start time and the room. */
  summary: string;
  /** The summary and the title, marked when the item is tomorrow. */
  singleLineText: string;
  dateText: string;
  laterRows: WidgetRow[];
  noLaterRowsText: string;
};

export type MessageViewModel = ViewModelBase & { kind: 'no_classes' | 'expired'; message: string };

/** What both platforms' layouts draw, as plain JSON. */
export type WidgetViewModel = ItemViewModel | MessageViewModel;

// The Android widget library requires the `#${string}` type, which the tokens do not have.
function toHexColor(color: string): HexColor {
  return `#${color.slice(1)}`;
}

function getPalette(colorScheme: ColorScheme): WidgetPalette {
  const colors = COLORS[colorScheme];
  return {
    surface: toHexColor(colors.surface),
    text: toHexColor(colors.text),
    textSecondary: toHexColor(colors.textSecondary),
    accent: toHexColor(colors.accent),
    warning: toHexColor(colors.warning),
    warningBackground: toHexColor(colors.warningBackground),
  };
}

function getAppUrl(path: string): string {
  return `${appScheme}://${path}`;
}

function formatSummary({ startTimeText, location }: WidgetItem): string {
  return location === null ? startTimeText : `${startTimeText} · ${location}`;
}

function buildItemViewModel(
  { item, heading, day, laterItems, deadlineText }: Extract<WidgetContent, { kind: 'item' }>,
  text: WidgetSnapshot['text'],
  colorScheme: ColorScheme,
): ItemViewModel {
  const hueColors = HUE_COLORS[colorScheme];
  const primaryText = item.location ?? item.startTimeText;
  const isRoomMissing = item.kind === 'course' && item.location === null;
  const secondaryText = isRoomMissing ? text.noRoom : item.timeRangeText;
  const substituteText = item.kind === 'course' ? day.substituteText : null;
  const summary = formatSummary(item);
  const dayPrefix = heading === item.headings.tomorrow ? `${text.tomorrow} ` : '';
  return {
    kind: 'item',
    palette: getPalette(colorScheme),
    url: getAppUrl(item.path),
    accessibilityLabel: [heading, substituteText, item.title, primaryText, secondaryText]
      .filter(Boolean)
      .join(', '),
    deadlineText,
    fillColor: toHexColor(hueColors[item.hue].fill),
    textColor: toHexColor(hueColors[item.hue].text),
    heading,
    substituteText,
    title: item.title,
    primaryText,
    secondaryText,
    summary,
    singleLineText: `${dayPrefix}${summary} · ${item.title}`,
    dateText: day.dateText,
    laterRows: laterItems.map((laterItem) => ({
      title: laterItem.title,
      detail: formatSummary(laterItem),
      color: toHexColor(hueColors[laterItem.hue].base),
      url: getAppUrl(laterItem.path),
    })),
    noLaterRowsText: text.noLaterItems,
  };
}

export function buildWidgetViewModel(
  snapshot: WidgetSnapshot,
  now: Instant,
  colorScheme: ColorScheme,
): WidgetViewModel {
  const content = getWidgetContent(snapshot, now);
  if (content.kind === 'item') return buildItemViewModel(content, snapshot.text, colorScheme);
  const message = content.kind === 'expired' ? snapshot.text.expired : snapshot.text.noClasses;
  return {
    kind: content.kind,
    palette: getPalette(colorScheme),
    url: getAppUrl('/'),
    accessibilityLabel: message,
    deadlineText: content.kind === 'expired' ? null : content.deadlineText,
    message,
  };
}
