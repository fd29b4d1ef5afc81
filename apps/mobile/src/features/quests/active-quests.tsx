import type { QuestProgress } from '@campus/domain/quests/quest-progress';
import PartyPopperIcon from 'lucide-react-native/icons/party-popper';
import SparklesIcon from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';

import { useAppContext } from '../../data/app-context-hooks';
import { refreshQuests } from '../../jobs/content-refresh/refresh-collections';
import { FirstDownloadState } from '../../shared/first-download-state';
import { EmptyState } from '../../ui/empty-state';
import { ListGroup } from '../../ui/list-group';
import { Section } from '../../ui/section';
import { ListSkeleton } from '../../ui/skeleton';
import { ActiveQuestRow } from './quest-rows';

type ActiveQuestsProps = { progress: QuestProgress; isDownloaded: boolean };

export function ActiveQuests({ progress, isDownloaded }: ActiveQuestsProps) {
  const { t } = useTranslation();
  const context = useAppContext();

  if (!isDownloaded) {
    return (
      <FirstDownloadState
        refreshKey="quests"
        skeleton={<ListSkeleton />}
        failureTitle={t('quests.downloadFailedTitle')}
        failureHint={t('quests.downloadFailedHint')}
        onRetry={() => void refreshQuests(context)}
      />
    );
  }
  if (progress.activeQuests.length > 0) {
    return (
      <Section title={t('quests.inProgress')} footnote={t('quests.countingHint')}>
        <ListGroup>
          {progress.activeQuests.map((activeQuest) => (
            <ActiveQuestRow key={activeQuest.quest.id} {...activeQuest} />
          ))}
        </ListGroup>
      </Section>
    );
  }
  if (progress.completions.length === 0) {
    return (
      <EmptyState icon={SparklesIcon} title={t('quests.noneTitle')} hint={t('quests.noneHint')} />
    );
  }
  return (
    <EmptyState
      isCompact
      icon={PartyPopperIcon}
      tint="amber"
      title={t('quests.allCompletedTitle')}
      hint={t('quests.allCompletedHint')}
    />
  );
}
