import type { Language } from '@campus/domain/language';
import type { Settings } from '@campus/domain/settings';
import { isJapanOffset } from '@campus/domain/time';

import type { Device } from '../platform/device/device';
import { createCourseFormatters } from './course-formatters';
import { I18N_BY_LANGUAGE } from './i18n';
import { createTimeFormatters } from './time-formatters';

export type Formatters = ReturnType<typeof createFormatters>;

export function createFormatters(language: Language, isDeviceInJapan: boolean) {
  const t = I18N_BY_LANGUAGE[language].getFixedT(language);
  const timeFormatters = createTimeFormatters(t, isDeviceInJapan);
  return { t, language, ...timeFormatters, ...createCourseFormatters(t, language, timeFormatters) };
}

export function getLanguage(settings: Pick<Settings, 'language'>, device: Device): Language {
  return settings.language === 'system' ? device.getLanguage() : settings.language;
}

/** For code outside React. Components call `useFormatters`. */
export function createDeviceFormatters(
  settings: Pick<Settings, 'language'>,
  device: Device,
): Formatters {
  return createFormatters(
    getLanguage(settings, device),
    isJapanOffset(device.getUtcOffsetMinutes()),
  );
}
