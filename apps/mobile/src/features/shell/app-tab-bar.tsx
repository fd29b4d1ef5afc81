import { isAssignmentOpen } from '@campus/domain/assignments/deadline';
import { addDays, toInstant } from '@campus/domain/time';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import BusFrontIcon from 'lucide-react-native/icons/bus-front';
import CalendarDaysIcon from 'lucide-react-native/icons/calendar-days';
import LayoutGridIcon from 'lucide-react-native/icons/layout-grid';
import ListChecksIcon from 'lucide-react-native/icons/list-checks';
import UtensilsIcon from 'lucide-react-native/icons/utensils';
import { useTranslation } from 'react-i18next';

import { useAssignmentsQuery } from '../../data/assignments/assignment-hooks';
import { useToday } from '../../data/device-hooks';
import { TabBar, type Tab } from '../../ui/tab-bar';

export const TAB_DEFINITIONS = [
  { routeName: 'index', labelKey: 'app.tabs.timetable', icon: CalendarDaysIcon },
  { routeName: 'deadlines', labelKey: 'app.tabs.deadlines', icon: ListChecksIcon },
  { routeName: 'bus', labelKey: 'app.tabs.bus', icon: BusFrontIcon },
  { routeName: 'food', labelKey: 'app.tabs.food', icon: UtensilsIcon },
  { routeName: 'more', labelKey: 'app.tabs.more', icon: LayoutGridIcon },
] as const;

/** Counts the open assignments that are overdue or due today. */
function useUrgentAssignmentCount(): number {
  const { data: assignments = [] } = useAssignmentsQuery();
  const endOfToday = toInstant(addDays(useToday(), 1));
  return assignments
    .filter(isAssignmentOpen)
    .filter(({ dueAt }) => dueAt !== null && dueAt < endOfToday).length;
}

export function AppTabBar({ state, navigateToTab }: BottomTabBarProps) {
  const { t } = useTranslation();
  const urgentCount = useUrgentAssignmentCount();

  const tabs = TAB_DEFINITIONS.map(({ routeName, labelKey, icon }): Tab => {
    const route = state.routes.find(({ name }) => name === routeName);
    const badgeCount = routeName === 'deadlines' ? urgentCount : 0;
    return {
      icon,
      label: t(labelKey),
      badgeCount,
      accessibilityLabel:
        badgeCount > 0 ? t('app.urgentDeadlines', { count: badgeCount }) : undefined,
      isSelected: route === state.routes[state.index],
      onPress: () => route && navigateToTab(route.key),
    };
  });
  return <TabBar tabs={tabs} />;
}
