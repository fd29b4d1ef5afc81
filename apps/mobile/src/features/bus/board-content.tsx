import type { Board } from '@campus/domain/bus/board';
import type { ScheduleIndex } from '@campus/domain/bus/schedule-index';
import CalendarXIcon from 'lucide-react-native/icons/calendar-x';
import MoonIcon from 'lucide-react-native/icons/moon';
import { View } from 'react-native';

import { Banner } from '../../ui/banner';
import { EmptyState } from '../../ui/empty-state';
import { Text } from '../../ui/text';
import { AlertBanner } from './alert-banner';
import { useBusFormatters } from './bus-formatters';
import { DirectionCard } from './direction-card';
import { HomeStopPrompt } from './home-stop-prompt';
import { NoDeparturesState } from './no-departures-state';
import type { RealtimeStatus } from './realtime-status';

type BoardContentProps = { index: ScheduleIndex; board: Board; status: RealtimeStatus };

type ExpiredFeedNoticeProps = { feed: Board['expiredFeeds'][number]; hasDepartures: boolean };

/** A banner above another operator's departures, and otherwise the whole board. */
function ExpiredFeedNotice({ feed, hasDepartures }: ExpiredFeedNoticeProps) {
  const { t, formatName, formatTimetableDate } = useBusFormatters();
  const title = t('bus.expired');
  const message = t('bus.expiredMessage', {
    operator: formatName(feed),
    date: formatTimetableDate(feed.endDate),
  });
  return hasDepartures ? (
    <Banner tone="warning" icon={CalendarXIcon} title={title} message={message} />
  ) : (
    <EmptyState tint="warning" icon={CalendarXIcon} title={title} hint={message} />
  );
}

export function BoardContent({ index, board, status }: BoardContentProps) {
  const { t, formatName, formatTimetableDate } = useBusFormatters();
  const hasDepartures = board.directions.length > 0;
  const sources = board.feeds.map((feed) =>
    t('bus.timetableSource', {
      operator: formatName(feed),
      date: formatTimetableDate(feed.timetableDate),
    }),
  );
  const isScheduleOnly = hasDepartures && status.kind === 'schedule_only';
  const footnotes = isScheduleOnly ? [t('bus.scheduleOnly'), ...sources] : sources;

  return (
    <>
      {board.expiredFeeds.map((feed) => (
        <ExpiredFeedNotice key={feed.id} feed={feed} hasDepartures={hasDepartures} />
      ))}
      {board.hasServiceEnded && (
        <Banner
          tone="accent"
          icon={MoonIcon}
          title={t('bus.serviceEnded')}
          message={t('bus.serviceEndedMessage')}
        />
      )}
      {board.alerts.map((alert) => (
        <AlertBanner key={alert.id} index={index} alert={alert} />
      ))}
      {board.directions.map((direction) => (
        <DirectionCard key={direction.key} index={index} direction={direction} now={status.now} />
      ))}
      {!hasDepartures && board.expiredFeeds.length === 0 && <NoDeparturesState />}
      {hasDepartures && <HomeStopPrompt />}
      <View>
        {footnotes.map((footnote) => (
          <Text key={footnote} variant="caption" color="textSecondary" align="center">
            {footnote}
          </Text>
        ))}
      </View>
    </>
  );
}
