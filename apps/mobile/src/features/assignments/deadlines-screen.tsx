import { isAssignmentOpen } from '@campus/domain/assignments/deadline';
import { router } from 'expo-router';
import HistoryIcon from 'lucide-react-native/icons/history';
import PartyPopperIcon from 'lucide-react-native/icons/party-popper';
import PlusIcon from 'lucide-react-native/icons/plus';
import RefreshCwIcon from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';

import { useAssignmentsQuery } from '../../data/assignments/assignment-hooks';
import { EmptyState } from '../../ui/empty-state';
import { Icon } from '../../ui/icon';
import { IconButton } from '../../ui/icon-button';
import { QueryState } from '../../ui/query-state';
import { TabScreen } from '../../ui/tab-screen';
import { DeadlineBanners } from './deadline-banners';
import { DeadlineList } from './deadline-list';
import { SyncButton } from './sync-button';
import { useDeadlineSync } from './use-deadline-sync';

function openNewAssignment() {
  router.navigate('/assignment/new');
}

export function DeadlinesScreen() {
  const { t } = useTranslation();
  const assignmentsQuery = useAssignmentsQuery();
  const sync = useDeadlineSync();
  const openAssignments = assignmentsQuery.data?.filter(isAssignmentOpen) ?? [];
  const openCount = openAssignments.length;
  const countText = openCount > 0 ? t('assignments.openCount', { count: openCount }) : undefined;

  return (
    <TabScreen
      title={t('assignments.title')}
      subtitle={sync.statusText ?? countText}
      subtitleIcon={sync.link && <Icon icon={RefreshCwIcon} size={12} color="textSecondary" />}
      actions={
        <>
          <IconButton
            icon={HistoryIcon}
            label={t('assignments.completed.title')}
            onPress={() => router.navigate('/completed-assignments')}
          />
          <IconButton
            icon={PlusIcon}
            variant="primary"
            label={t('assignments.add')}
            onPress={openNewAssignment}
          />
        </>
      }
      isScrollable={openCount === 0}
      onRefresh={sync.refresh}
    >
      {openCount > 0 ? (
        <DeadlineList
          assignments={openAssignments}
          header={<DeadlineBanners sync={sync} />}
          footer={<SyncButton sync={sync} />}
          onRefresh={sync.refresh}
        />
      ) : (
        <QueryState query={assignmentsQuery}>
          {() => (
            <>
              <DeadlineBanners sync={sync} />
              <EmptyState
                icon={PartyPopperIcon}
                tint="success"
                title={t('assignments.emptyTitle')}
                hint={t('assignments.emptyHint')}
                action={{ label: t('assignments.add'), icon: PlusIcon, onPress: openNewAssignment }}
              >
                <SyncButton sync={sync} />
              </EmptyState>
            </>
          )}
        </QueryState>
      )}
    </TabScreen>
  );
}
