import { buildAssignment, buildEvent } from '@campus/domain/test/builders';
import { toInstant, type Instant } from '@campus/domain/time';
import * as SwiftUI from '@expo/ui/swift-ui';
import * as SwiftUIModifiers from '@expo/ui/swift-ui/modifiers';
import { render, screen } from '@testing-library/react-native';
import type { WidgetEnvironment, WidgetTimelineEntry } from 'expo-widgets';

import { createFakeClock } from '../../../test/fakes/fake-clock';
import { loadIosLayout } from '../../../test/load-ios-layout';
import { buildWidgetSources, WIDGET_CASES } from '../../../test/widget-builders';
import { buildWidgetSnapshot, type WidgetSources } from '../../jobs/widget/build-widget-snapshot';
import type { IosWidgetProps } from './ios-widget-props';
import { createIosWidget } from './phone-ios-widget';

let mockTimeline: WidgetTimelineEntry<IosWidgetProps>[] = [];
let mockInitialProps: IosWidgetProps;

jest.mock('expo-widgets', () => ({
  createWidget: (_name: string, _layout: string, initialProps: IosWidgetProps) => {
    mockInitialProps = initialProps;
    return {
      updateTimeline: (entries: typeof mockTimeline) => {
        mockTimeline = entries;
      },
    };
  },
}));

const renderLayout = loadIosLayout({ ...SwiftUI, ...SwiftUIModifiers });

type RenderOptions = Partial<WidgetEnvironment> & { displayTime?: Instant };

/** Writes the timeline, then draws the entry that WidgetKit would show at `displayTime`. */
async function renderWidget(sources: WidgetSources, options: RenderOptions = {}): Promise<void> {
  const { displayTime = sources.now, ...environment } = options;
  await createIosWidget(createFakeClock(sources.now)).setSnapshot(buildWidgetSnapshot(sources));
  const entry = mockTimeline.findLast(({ date }) => date.getTime() <= displayTime);
  const layout = renderLayout(entry?.props ?? mockInitialProps, {
    widgetFamily: 'systemSmall',
    colorScheme: 'light',
    widgetRenderingMode: 'fullColor',
    configuration: undefined,
    ...environment,
  });
  await render(<SwiftUI.Host>{layout}</SwiftUI.Host>);
}

function listPropValues(name: string) {
  return screen.container.queryAll((view) => name in view.props).map((view) => view.props[name]);
}

function listModifiers(type: string) {
  return listPropValues('modifiers')
    .flat()
    .filter((modifier) => modifier?.$type === type);
}

it.each(WIDGET_CASES)('draws $name in the small widget', async ({ sources, expectedTexts }) => {
  await renderWidget(sources);

  expect(listPropValues('text')).toEqual(expectedTexts);
});

it.each(WIDGET_CASES)('draws $name in the medium widget', async ({ sources, expectedTexts }) => {
  await renderWidget(sources, { widgetFamily: 'systemMedium' });

  expect(listPropValues('text')).toEqual(expect.arrayContaining(expectedTexts));
});

it("lists the rest of the day and today's deadlines in the medium widget", async () => {
  const sources = buildWidgetSources({
    events: [buildEvent({ location: 'Club hall' })],
    assignments: [buildAssignment({ dueAt: toInstant('2027-01-26', '23:55') })],
  });

  await renderWidget(sources, { widgetFamily: 'systemMedium' });

  expect(listPropValues('text').slice(4)).toEqual([
    'Tue, Jan 26',
    'Band practice',
    '16:45 · Club hall',
    '1 due today',
  ]);
});

it('draws the class on the lock screen', async () => {
  await renderWidget(buildWidgetSources(), { widgetFamily: 'accessoryRectangular' });

  expect(listPropValues('text')).toEqual([
    'Next · Periods 3–4',
    'Information Theory',
    '12:15 · 3A202',
  ]);
});

it("marks tomorrow's class in the inline lock screen widget", async () => {
  const sources = buildWidgetSources({ now: toInstant('2027-01-25', '20:00') });

  await renderWidget(sources, { widgetFamily: 'accessoryInline' });

  expect(listPropValues('text')).toEqual(['Tomorrow 12:15 · 3A202 · Information Theory']);
});

it('opens the course when tapped', async () => {
  await renderWidget(buildWidgetSources());

  expect(listModifiers('widgetURL')).toMatchObject([
    { url: 'tsukubastudent:///course/2026%3AGB40601' },
  ]);
});

it('opens a later event from its row', async () => {
  await renderWidget(buildWidgetSources({ events: [buildEvent()] }), {
    widgetFamily: 'systemMedium',
  });

  expect(listPropValues('destination')).toEqual(['tsukubastudent:///event/event-1']);
});

it("uses the dark fill of the course's hue in dark mode", async () => {
  await renderWidget(buildWidgetSources(), { colorScheme: 'dark' });

  expect(listModifiers('containerBackground')).toMatchObject([{ style: { color: '#491B3B' } }]);
});

it('draws no opaque fill on a tinted home screen', async () => {
  await renderWidget(buildWidgetSources(), { widgetRenderingMode: 'accented' });

  expect(listModifiers('background')).toMatchObject([{ style: { color: '#00000000' } }]);
});

it('advances to a class ten days later without the app', async () => {
  await renderWidget(buildWidgetSources(), { displayTime: toInstant('2027-02-05', '12:20') });

  expect(listPropValues('text')[0]).toBe('Now · Periods 3–4');
});

it('asks to open the app after 14 days', async () => {
  await renderWidget(buildWidgetSources(), { displayTime: toInstant('2027-02-09') });

  expect(listPropValues('text')).toEqual(['Open the app to update']);
});

it('draws a symbol before the first snapshot', async () => {
  await renderWidget(buildWidgetSources(), { displayTime: toInstant('2027-01-01') });

  expect(listPropValues('systemName')).toEqual(['calendar']);
});
