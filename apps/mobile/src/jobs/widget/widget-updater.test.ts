import { toInstant } from '@campus/domain/time';

import { createFakeWidget } from '../../../test/fakes/fake-widget';
import { buildWidgetSources } from '../../../test/widget-builders';
import { createWidgetUpdater } from './widget-updater';

it('makes no second call for the same data later on the same day', async () => {
  const widget = createFakeWidget();
  const updateWidget = createWidgetUpdater(widget);
  await updateWidget(buildWidgetSources());

  await updateWidget(buildWidgetSources({ now: toInstant('2027-01-26', '23:59') }));

  expect(widget.getWriteCount()).toBe(1);
});

it('extends the snapshot on the next day', async () => {
  const widget = createFakeWidget();
  const updateWidget = createWidgetUpdater(widget);
  await updateWidget(buildWidgetSources());

  await updateWidget(buildWidgetSources({ now: toInstant('2027-01-27') }));

  expect(widget.getSnapshot()?.days.at(-1)?.date).toBe('2027-02-10');
});

it('writes again after a failed write', async () => {
  const setSnapshot = jest.fn().mockRejectedValueOnce(new Error('The disk is full.'));
  const updateWidget = createWidgetUpdater({ setSnapshot });
  await expect(updateWidget(buildWidgetSources())).rejects.toThrow('The disk is full.');

  await updateWidget(buildWidgetSources());

  expect(setSnapshot).toHaveBeenCalledTimes(2);
});
