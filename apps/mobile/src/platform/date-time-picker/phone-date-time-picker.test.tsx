import { act, render, screen, userEvent } from '@testing-library/react-native';
import type { ComponentType } from 'react';

import { I18nProvider } from '../../i18n/i18n-provider';
import type { DateTimePickerProps } from './date-time-picker';
import { AndroidDateTimePicker } from './phone-android-picker';
import { IosDateTimePicker } from './phone-ios-picker';

jest.mock('@expo/ui/swift-ui', () => ({ Host: 'Host', DatePicker: 'NativePicker' }));
jest.mock('@expo/ui/community/datetime-picker', () => ({ DateTimePicker: 'NativePicker' }));

async function renderPicker(
  Picker: ComponentType<DateTimePickerProps>,
  mode: 'date' | 'time',
  value: string,
) {
  const onChange = jest.fn();
  await render(
    <I18nProvider language="en" isDeviceInJapan>
      <Picker
        mode={mode}
        value={value}
        displayText={value}
        accessibilityLabel="Start"
        onChange={onChange}
      />
    </I18nProvider>,
  );
  return onChange;
}

function getNativeProps() {
  return screen.container.queryAll(({ type }) => type === 'NativePicker')[0]?.props;
}

describe('IosDateTimePicker', () => {
  it("shows the Japan time's digits in the device's time zone", async () => {
    await renderPicker(IosDateTimePicker, 'time', '08:40');

    expect(getNativeProps()?.selection.toTimeString()).toMatch(/^08:40/);
  });

  it("shows the Japan date's digits in the device's time zone", async () => {
    await renderPicker(IosDateTimePicker, 'date', '2027-01-26');

    expect(getNativeProps()?.selection.toDateString()).toBe('Tue Jan 26 2027');
  });

  it.each([
    ['date', '2027-01-26', '2027-02-03'],
    ['time', '08:40', '00:05'],
  ] as const)('reports the chosen %s', async (mode, value, expectedValue) => {
    const onChange = await renderPicker(IosDateTimePicker, mode, value);

    getNativeProps()?.onDateChange(new Date(2027, 1, 3, 0, 5));

    expect(onChange).toHaveBeenCalledWith(expectedValue);
  });
});

describe('AndroidDateTimePicker', () => {
  it('reports the time that is confirmed in the dialog', async () => {
    const onChange = await renderPicker(AndroidDateTimePicker, 'time', '08:40');
    await userEvent.press(screen.getByRole('button', { name: 'Start, 08:40' }));

    await act(() => getNativeProps()?.onValueChange({}, new Date(2001, 0, 17, 23, 55)));

    expect(onChange).toHaveBeenCalledWith('23:55');
  });

  it('closes the dialog when it is dismissed', async () => {
    await renderPicker(AndroidDateTimePicker, 'time', '08:40');
    await userEvent.press(screen.getByRole('button'));

    await act(() => getNativeProps()?.onDismiss());

    expect(getNativeProps()).toBeUndefined();
  });
});
