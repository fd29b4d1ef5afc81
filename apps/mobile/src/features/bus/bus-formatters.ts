import { getDelayStatus } from '@campus/domain/bus/delay-status';
import type { BusAlert, BusStopVisit } from '@campus/domain/bus/responses';
import { selectText } from '@campus/domain/language';
import { toLocalDate, type Instant } from '@campus/domain/time';

import type { Formatters } from '../../i18n/formatters';
import { useFormatters } from '../../i18n/i18n-provider';

type Named = { name: string; nameEn: string | null };
type Headed = { headsign: string; headsignEn: string | null };

// A headsign with one of these endings is already worded as a destination.
const DESTINATION_SUFFIX_PATTERN = /(方面|行き?|ゆき|循環|回り)$/;

function createBusFormatters(formatters: Formatters) {
  const { t, language } = formatters;

  function formatName({ name, nameEn }: Named): string {
    return selectText(language, name, nameEn);
  }

  function formatDestination({ headsign, headsignEn }: Headed): string {
    const text = selectText(language, headsign, headsignEn);
    return DESTINATION_SUFFIX_PATTERN.test(text) ? text : t('bus.destination', { headsign: text });
  }

  function formatStatus({ status, delaySec }: BusStopVisit): string {
    if (status === 'canceled' || status === 'skipped') return t(`bus.status.${status}`);
    const delay = getDelayStatus(delaySec);
    if (delay.kind === 'unknown') return t('bus.status.scheduled');
    if (delay.kind === 'on_time') return t('bus.status.onTime');
    return t(`bus.status.${delay.kind}`, { count: delay.delayMinutes });
  }

  /** Returns null for an alert with neither a start nor an end. */
  function formatAlertPeriod({ activeFrom, activeTo }: BusAlert): string | null {
    const start = activeFrom && formatters.formatDateTime(Date.parse(activeFrom));
    const end = activeTo && formatters.formatDateTime(Date.parse(activeTo));
    if (start && end) return t('bus.alert.range', { start, end });
    if (start) return t('bus.alert.from', { start });
    return end ? t('bus.alert.until', { end }) : null;
  }

  /** Formats `YYYY-MM` or `YYYY-MM-DD` with its year. */
  function formatTimetableDate(date: string): string {
    const [year = '', month, day] = date.split('-');
    if (day) return t('bus.yearMonthDay', { year, monthDay: formatters.formatMonthDay(date) });
    const monthName = t('format.months').split(',')[Number(month) - 1] ?? '';
    return t('bus.yearMonth', { year, month: monthName });
  }

  /** Adds the date only when it is not today's. */
  function formatUpdateTime(instant: Instant, now: Instant): string {
    return toLocalDate(instant) === toLocalDate(now)
      ? formatters.formatTime(instant)
      : formatters.formatRelativeDateTime(instant, now);
  }

  return {
    ...formatters,
    formatName,
    formatDestination,
    formatStatus,
    formatAlertPeriod,
    formatTimetableDate,
    formatUpdateTime,
  };
}

export function useBusFormatters(): ReturnType<typeof createBusFormatters> {
  return createBusFormatters(useFormatters());
}
