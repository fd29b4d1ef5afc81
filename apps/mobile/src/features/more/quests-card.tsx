import { selectText } from '@campus/domain/language';
import { router } from 'expo-router';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';

import { useQuestProgressQuery } from '../../data/quests/quest-hooks';
import { useFormatters } from '../../i18n/i18n-provider';
import { PointsCard } from '../../shared/points-card';
import { Icon } from '../../ui/icon';
import { Pressable } from '../../ui/pressable';
import { QueryState } from '../../ui/query-state';
import { Skeleton } from '../../ui/skeleton';
import { Text } from '../../ui/text';
import { RADII } from '../../ui/tokens';

const CARD_HEIGHT = 178;

export function QuestsCard() {
  const { t, language } = useFormatters();
  const progressQuery = useQuestProgressQuery();
  const nextQuest = progressQuery.data?.activeQuests[0]?.quest;

  const footer = (
    <>
      <Text variant="label" color="white" maxScale={1.3} style={styles.nextQuest}>
        {nextQuest
          ? t('more.nextQuest', { title: selectText(language, nextQuest.title, nextQuest.titleEn) })
          : t('more.viewQuests')}
      </Text>
      <Icon icon={ChevronRightIcon} size={18} color="white" />
    </>
  );
  return (
    <QueryState
      query={progressQuery}
      skeleton={<Skeleton height={CARD_HEIGHT} radius={RADII.card} />}
    >
      {(progress) => (
        <Pressable onPress={() => router.navigate('/quests')}>
          <PointsCard title={t('more.questPoints')} progress={progress} footer={footer} />
        </Pressable>
      )}
    </QueryState>
  );
}

const styles = StyleSheet.create({ nextQuest: { flex: 1 } });
