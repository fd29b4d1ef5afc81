import { createContext, use, type ComponentType } from 'react';

import type { DateTimePickerProps } from '../platform/date-time-picker/date-time-picker';
import type { Device } from '../platform/device/device';

export type UiServices = {
  DateTimePicker: ComponentType<DateTimePickerProps>;
  playHaptic: Device['playHaptic'];
};

export const UiServicesContext = createContext<UiServices | null>(null);

export function useUiServices(): UiServices {
  const services = use(UiServicesContext);
  if (services === null) throw new Error('useUiServices requires a UiProvider ancestor.');
  return services;
}
