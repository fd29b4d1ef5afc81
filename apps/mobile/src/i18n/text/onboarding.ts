import { defineText } from '../define-text';

export const onboardingText = defineText({
  en: {
    title: 'Classes, buses\nand deadlines.',
    subtitle: 'Life at the University of Tsukuba,\nall in one app.',
    privacy: 'Your data stays on this phone',
    link: 'Link LMS account (manaba)',
    guest: 'Continue as guest',
    switchLanguage: '日本語',
    illustration: {
      course: 'Linear Algebra 3',
      bus: 'Campus Loop',
      delay: '4 min late',
      assignment: 'Report 4',
      due: 'Due today, 23:55',
    },
  },
  ja: {
    title: '授業も、バスも、\n締め切りも。',
    subtitle: '筑波大学の毎日に必要なことを、\nひとつのアプリで。',
    privacy: 'データはこの端末の中だけに保存されます',
    link: 'manaba と連携する',
    guest: 'ゲストとして続ける',
    switchLanguage: 'English',
    illustration: {
      course: '線形代数3',
      bus: '大学循環',
      delay: '4分遅れ',
      assignment: '第4回レポート',
      due: '今日 23:55 まで',
    },
  },
});
