import { TWINS_URL } from '@campus/domain/courses/course-links';
import { router } from 'expo-router';
import ArchiveIcon from 'lucide-react-native/icons/archive';
import ChartColumnIcon from 'lucide-react-native/icons/chart-column';
import LandmarkIcon from 'lucide-react-native/icons/landmark';
import SettingsIcon from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../data/app-context-hooks';
import { useNotificationPermission } from '../../data/notifications/notification-permission';
import { useCreditSummary } from '../../shared/use-credit-summary';
import { ListGroup } from '../../ui/list-group';
import { TabScreen } from '../../ui/tab-screen';
import { ExamsRow } from './exams-row';
import { ManabaRow } from './manaba-row';
import { QuestsCard } from './quests-card';
import { SummaryRow } from './summary-row';

export function MoreScreen() {
  const { t } = useTranslation();
  const { device } = useServices();
  const creditSummary = useCreditSummary();
  const isNotificationDenied = useNotificationPermission()?.status === 'denied';

  return (
    <TabScreen title={t('more.title')}>
      <QuestsCard />
      <ListGroup>
        <ExamsRow />
        <SummaryRow
          icon={ChartColumnIcon}
          tint="sky"
          title={t('more.credits')}
          summary={creditSummary}
          onPress={() => router.navigate('/credits')}
        />
      </ListGroup>
      <ListGroup>
        <ManabaRow />
        <SummaryRow
          isExternalLink
          icon={LandmarkIcon}
          tint="violet"
          title="TWINS"
          summary={t('more.twinsHint')}
          onPress={() => void device.openInAppBrowser(TWINS_URL)}
        />
      </ListGroup>
      <ListGroup>
        <SummaryRow
          icon={ArchiveIcon}
          tint="teal"
          title={t('backup.title')}
          summary={t('more.backupHint')}
          onPress={() => router.navigate('/backup')}
        />
        <SummaryRow
          icon={SettingsIcon}
          tint="neutral"
          title={t('more.settings')}
          summary={t(isNotificationDenied ? 'common.notificationsOffTitle' : 'more.settingsHint')}
          onPress={() => router.navigate('/settings')}
        />
      </ListGroup>
    </TabScreen>
  );
}
