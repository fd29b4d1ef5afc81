import type { ScreenState, ScreenStates } from '../screenshots/screen-state.ts';

const route = '/import-courses';

function chooseFile(content: string): Pick<ScreenState, 'pickedFile' | 'steps'> {
  return {
    pickedFile: { name: 'RSReferCsv.csv', content },
    steps: ({ tap }) => tap('ファイルを選ぶ', 'Choose file'),
  };
}

export const states: ScreenStates = {
  preview: {
    route,
    registrations: [{ code: 'GB40601' }],
    ...chooseFile('GB11931\nGB11956\nFG20204\nGB40601\nGB99999\n1221011\n'),
  },
  start: { route },
  'all-matched': { route, ...chooseFile('GB11931\nGB11956\nGB40601\nGB13024\nFA01511\n') },
  'file-error': { route, ...chooseFile('') },
  'paste-error': {
    route,
    steps: async ({ fill, tap, selectText }) => {
      await fill('科目番号', 'Course codes', selectText('情報理論', 'Information Theory'));
      await tap('科目番号を確認', 'Check codes');
    },
  },
  'no-catalog-offline': { route, cachedAt: null, isOnline: false, ...chooseFile('GB40601') },
};
