import type { ReactNode } from 'react';

import { ConfirmProvider } from './confirm';
import { TextScaleContext } from './text-scale';
import { ThemeContext, THEMES } from './theme';
import { ToastHost } from './toast-host';
import type { ColorScheme } from './tokens';
import { UiServicesContext, type UiServices } from './ui-context';

type UiProviderProps = UiServices & {
  colorScheme: ColorScheme;
  /** Multiplies every font size, in addition to the system's font scale. */
  textScale?: number;
  children: ReactNode;
};

export function UiProvider({
  colorScheme,
  textScale = 1,
  DateTimePicker,
  playHaptic,
  children,
}: UiProviderProps) {
  return (
    <ThemeContext value={THEMES[colorScheme]}>
      <TextScaleContext value={textScale}>
        <UiServicesContext value={{ DateTimePicker, playHaptic }}>
          <ConfirmProvider>{children}</ConfirmProvider>
          <ToastHost />
        </UiServicesContext>
      </TextScaleContext>
    </ThemeContext>
  );
}
