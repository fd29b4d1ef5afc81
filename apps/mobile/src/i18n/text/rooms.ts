import { defineText } from '../define-text';

export const roomsText = defineText({
  en: {
    title: 'Room location',
    floor: 'Floor {{floor}}',
    nearestStop: 'Nearest stop · {{minutes}} min walk',
    directions: 'Directions',
    mapFailed: 'The map couldn’t load',
    unknown: '“{{room}}” isn’t on the map',
    unknownHint: 'The map finds rooms written like 3A204.',
    noRoom: 'No room is set',
    downloadFailed: 'Couldn’t load the buildings',
    downloadHint: 'Once loaded, they work offline.',
  },
  ja: {
    title: '教室の場所',
    floor: '{{floor}}階',
    nearestStop: '最寄りのバス停・徒歩{{minutes}}分',
    directions: '道順を見る',
    mapFailed: '地図を読み込めませんでした',
    unknown: '「{{room}}」の場所がわかりません',
    unknownHint: '「3A204」のような教室名なら\n地図で見られます。',
    noRoom: '教室が設定されていません',
    downloadFailed: '建物の情報を取得できません',
    downloadHint: '一度読み込めば、オフラインでも使えます。',
  },
});
