import { buildEvent } from '@campus/domain/test/builders';
import { toInstant } from '@campus/domain/time';
import { File, Paths } from 'expo-file-system';
import { AppRegistry, PixelRatio } from 'react-native';

import { createFakeClock } from '../../../test/fakes/fake-clock';
import { buildWidgetSources, WIDGET_CASES } from '../../../test/widget-builders';
import { buildWidgetSnapshot, type WidgetSources } from '../../jobs/widget/build-widget-snapshot';
import { createAndroidWidget } from './phone-android-widget';

type NativeNode = { props: Record<string, unknown>; children?: NativeNode[] };

const mockWidgetInfo = { widgetName: 'NextClass', widgetId: 1, width: 160, height: 180 };
const mockDrawWidget = jest.fn<void, [{ light: NativeNode; dark: NativeNode }]>();

// The library's native module. Everything above it, including its tree builder, is real.
jest.mock('react-native-android-widget/lib/commonjs/AndroidWidget', () => ({
  AndroidWidget: {
    getWidgetInfo: async () => [mockWidgetInfo],
    drawWidgetById: (trees: Parameters<typeof mockDrawWidget>[0]) => mockDrawWidget(trees),
  },
}));

const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();

beforeEach(() => {
  mockDrawWidget.mockClear();
  jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(1);
});

async function writeSnapshot(sources: WidgetSources) {
  const clock = createFakeClock(sources.now);
  await createAndroidWidget(clock).setSnapshot(buildWidgetSnapshot(sources));
  return clock;
}

/** Runs the task that Android starts without the app's interface. */
async function runHeadlessUpdate(size = {}): Promise<void> {
  const [, getTask] = registerHeadlessTask.mock.lastCall ?? [];
  await getTask?.()({ ...mockWidgetInfo, ...size, widgetAction: 'WIDGET_UPDATE' });
}

function listPropValues(name: string, colorScheme: 'light' | 'dark' = 'light'): unknown[] {
  const collectValues = (node?: NativeNode): unknown[] => [
    node?.props[name],
    ...(node?.children ?? []).flatMap(collectValues),
  ];
  return collectValues(mockDrawWidget.mock.lastCall?.[0][colorScheme]).filter(Boolean);
}

it.each(WIDGET_CASES)('draws $name', async ({ sources, expectedTexts }) => {
  await writeSnapshot(sources);

  expect(listPropValues('text')).toEqual(expectedTexts);
});

it('adds the rest of the day when it is resized to four columns', async () => {
  await writeSnapshot(buildWidgetSources({ events: [buildEvent()] }));

  await runHeadlessUpdate({ width: 330 });

  expect(listPropValues('text').slice(4)).toEqual(['Tue, Jan 26', 'Band practice', '16:45']);
});

it('counts the rows that do not fit', async () => {
  const events = ['a', 'b', 'c'].map((id) => buildEvent({ id }));
  await writeSnapshot(buildWidgetSources({ events }));

  await runHeadlessUpdate({ width: 330, height: 110 });

  expect(listPropValues('text')).toContain('+2');
});

it('opens the course when tapped', async () => {
  await writeSnapshot(buildWidgetSources());

  expect(listPropValues('clickActionData')).toEqual([
    { uri: 'tsukubastudent:///course/2026%3AGB40601' },
  ]);
});

it('describes the class to a screen reader', async () => {
  await writeSnapshot(buildWidgetSources());

  expect(listPropValues('accessibilityLabel')).toEqual([
    'Next · Periods 3–4, Information Theory, 3A202, 12:15–15:00',
  ]);
});

it("uses the dark fill of the course's hue in dark mode", async () => {
  await writeSnapshot(buildWidgetSources());

  expect(listPropValues('backgroundColor', 'dark')).toContain('#491B3B');
});

it('advances from the stored snapshot at a periodic update', async () => {
  const clock = await writeSnapshot(buildWidgetSources());
  clock.setNow(toInstant('2027-02-04', '18:00'));

  await runHeadlessUpdate();

  expect(listPropValues('text')[0]).toBe('Tomorrow · Periods 3–4');
});

it('asks to open the app when no snapshot is stored', async () => {
  await writeSnapshot(buildWidgetSources());
  new File(Paths.document, 'widget-snapshot.json').delete();

  await runHeadlessUpdate();

  expect(listPropValues('text')).toEqual(['アプリを開く\nOpen the app']);
});
