import { defineText } from '../define-text';

export const travelText = defineText({
  en: {
    take: 'Take the {{time}} bus',
    takeEarlier: 'Disruption: take the {{time}} bus',
    disrupted: 'No bus will be in time',
    bus: 'Bus',
    departs: 'Departs',
    alighting: 'To {{stop}} · {{walkMinutes}} min walk',
    chooseHomeStop: 'Choose your home stop',
    chooseHomeStopHint: 'See which bus gets you to class',
    leaveTitle: 'Time to leave',
    leaveBody: 'The {{time}} bus from {{stop}} ({{route}}) is the last one in time for {{title}}',
  },
  ja: {
    take: '{{time}} 発で間に合う',
    takeEarlier: '運行に乱れ・{{time}} 発に乗ろう',
    disrupted: 'バスでは間に合いません',
    bus: 'バス',
    departs: '出発',
    alighting: '{{stop}}で下車・徒歩{{walkMinutes}}分',
    chooseHomeStop: '自宅のバス停を選ぶ',
    chooseHomeStopHint: '授業に間に合うバスがわかります',
    leaveTitle: 'そろそろ出発の時間です',
    leaveBody: '{{title}}に間に合う最後のバスは {{stop}} {{time}} 発（{{route}}）です',
  },
});
