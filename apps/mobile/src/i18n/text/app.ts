import { defineText } from '../define-text';

export const appText = defineText({
  en: {
    tabs: {
      timetable: 'Timetable',
      deadlines: 'Deadlines',
      bus: 'Bus',
      food: 'Food',
      more: 'More',
    },
    urgentDeadlines: 'Deadlines, {{count}} overdue or due today',
    unknownRouteTitle: 'This page doesn’t exist',
    unknownRouteHint: 'The link may be out of date.',
    openTimetable: 'Open the timetable',
    startupFailedTitle: 'Couldn’t open your data',
    startupFailedHint:
      'Nothing has been deleted. Free up some storage or update the app, then try again.',
    crashTitle: 'Something went wrong',
    crashHint: 'Your timetable and deadlines are safe.',
  },
  ja: {
    tabs: { timetable: '時間割', deadlines: '課題', bus: 'バス', food: 'ごはん', more: 'その他' },
    urgentDeadlines: '課題、期限切れと今日締め切りが{{count}}件',
    unknownRouteTitle: 'ページが見つかりません',
    unknownRouteHint: 'リンクが古いのかもしれません。',
    openTimetable: '時間割を開く',
    startupFailedTitle: 'データを開けませんでした',
    startupFailedHint:
      'データは消えていません。\n空き容量とアプリの更新を確認して、\nもう一度お試しください。',
    crashTitle: '問題が発生しました',
    crashHint: '時間割や課題は消えていません。',
  },
});
