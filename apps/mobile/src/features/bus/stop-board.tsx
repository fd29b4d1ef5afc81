import { buildBoard } from '@campus/domain/bus/board';
import type { StopGroup } from '@campus/domain/bus/stop-groups';
import { router } from 'expo-router';
import SearchIcon from 'lucide-react-native/icons/search';
import { View } from 'react-native';

import { useAppContext } from '../../data/app-context-hooks';
import type { LoadedBusSchedule } from '../../data/bus/bus-schedule';
import { useAlerts, useDepartures } from '../../data/bus/realtime-hooks';
import { refreshBusSchedule } from '../../jobs/refresh-bus-schedule';
import { IconButton } from '../../ui/icon-button';
import { TabScreen } from '../../ui/tab-screen';
import { createThemedStyles } from '../../ui/theme';
import { RADII } from '../../ui/tokens';
import { BoardContent } from './board-content';
import { useBusFormatters } from './bus-formatters';
import { NearestStopButton } from './nearest-stop-button';
import { useRealtimeStatus } from './realtime-status';
import { RealtimeBanner } from './realtime-banner';
import { StopChips } from './stop-chips';

export function StopBoard({ schedule, stop }: { schedule: LoadedBusSchedule; stop: StopGroup }) {
  const { t, formatUpdateTime } = useBusFormatters();
  const styles = useStyles();
  const context = useAppContext();
  const departures = useDepartures(stop);
  const alerts = useAlerts();
  const status = useRealtimeStatus(departures);

  const { download } = departures;
  const board = buildBoard(schedule.index, {
    stopIds: stop.stopIds,
    download: download && { departures: download.value.items, fetchedAt: download.fetchedAt },
    alerts: alerts.download?.value ?? [],
    now: status.now,
  });
  const hasDepartures = board.directions.length > 0;

  function getSubtitle(): string {
    if (status.updatedAt === null || status.kind === 'schedule_only') {
      return t('bus.timetableTimes');
    }
    const time = formatUpdateTime(status.updatedAt, status.now);
    return t(status.kind === 'live' ? 'bus.updatedAt' : 'bus.lastUpdatedAt', { time });
  }

  function refreshBoard() {
    return Promise.all([departures.refresh(), alerts.refresh(), refreshBusSchedule(context)]);
  }

  return (
    <TabScreen
      title={t('bus.title')}
      subtitle={hasDepartures ? getSubtitle() : undefined}
      subtitleIcon={hasDepartures && status.kind === 'live' && <View style={styles.liveDot} />}
      actions={
        <>
          <NearestStopButton stopGroups={schedule.stopGroups} />
          <IconButton
            icon={SearchIcon}
            label={t('bus.findStop')}
            onPress={() => router.navigate('/bus-stops')}
          />
        </>
      }
      toolbar={<StopChips stopGroups={schedule.stopGroups} selectedStop={stop} />}
      onRefresh={refreshBoard}
    >
      <RealtimeBanner status={status} onRetry={refreshBoard} />
      <BoardContent key={stop.name} index={schedule.index} board={board} status={status} />
    </TabScreen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  liveDot: { width: 7, height: 7, borderRadius: RADII.capsule, backgroundColor: colors.success },
}));
