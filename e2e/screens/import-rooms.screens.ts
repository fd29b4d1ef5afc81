import { buildWorkbook } from '@campus/mobile/test/workbook-builder.ts';

import type { ScreenState, ScreenStates } from '../screenshots/screen-state.ts';

const route = '/import-rooms';
const ROOM_ROWS = [
  ['科目番号', '教室'],
  ['GB40601', '3A204'],
  ['GB11956', '3C113\n3C205'],
];

function chooseFile(rows: string[][]): Pick<ScreenState, 'pickedFile' | 'steps'> {
  return {
    pickedFile: { name: 'kdb_ja.xlsx', content: buildWorkbook(rows) },
    steps: ({ tap }) => tap('ファイルを選ぶ', 'Choose file'),
  };
}

export const states: ScreenStates = {
  start: { route },
  reading: {
    route,
    statementFault: { pattern: 'insert into importedRooms', fault: 'hang' },
    ...chooseFile(ROOM_ROWS),
  },
  done: {
    route,
    registrations: [{ code: 'GB40601' }, { code: 'GB11956' }, { code: '0ADF101' }],
    ...chooseFile(ROOM_ROWS),
  },
  'no-room-column': { route, ...chooseFile([['科目番号', '科目名']]) },
};
