import { defineText } from '../define-text';

export const roomsText = defineText({
  en: {
    title: 'Room location',
    floor: 'Floor {{floor}}',
    nearestStop: 'Nearest bus stop · {{minutes}} min on foot',
    directions: 'Directions',
    mapFailed: 'The map couldn’t load',
    unknown: '“{{room}}” isn’t on the map',
    unknownHint: 'Rooms written as a building and a number, like 3A204, can be shown.',
    noRoom: 'No room is set',
    downloadFailed: 'Couldn’t load the buildings',
    downloadHint: 'Connect once, and rooms can be found offline from then on.',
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
