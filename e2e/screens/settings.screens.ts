import type { ScreenStates } from '../screenshots/screen-state.ts';

export const states: ScreenStates = {
  guest: { route: '/settings' },
  linked: { route: '/settings', lmsLinked: true },
  'permission-denied': {
    route: '/settings',
    notificationPermission: 'denied',
    canScheduleExactAlarms: false,
  },
  travel: {
    route: '/settings',
    settings: { homeStopName: '平砂学生宿舎前', isLeaveReminderEnabled: true },
    steps: ({ scrollToText }) => scrollToText('非公式アプリ', 'unofficial app'),
  },
  'default-reminders': { route: '/settings', steps: ({ tap }) => tap('試験', 'Exams') },
  'clear-all-prompt': {
    route: '/settings',
    steps: ({ tap }) => tap('すべてのデータを削除', 'Clear all data'),
  },
  cleared: {
    route: '/settings',
    steps: async ({ tap, waitForText }) => {
      await tap('すべてのデータを削除', 'Clear all data');
      await tap('削除する', 'Clear');
      await waitForText('すべてのデータを削除しました', 'All data cleared');
    },
  },
  'privacy-and-licences': { route: '/privacy' },
};
