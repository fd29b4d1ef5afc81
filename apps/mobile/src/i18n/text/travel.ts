import { defineText } from '../define-text';

export const travelText = defineText({
  en: {
    take: 'Take the {{time}} bus',
    takeEarlier: 'Disruption: take the {{time}} bus',
    disrupted: 'No bus will be in time',
    leaveTitle: 'Time to leave',
    leaveBody: 'The {{time}} bus from {{stop}} is the last one in time for {{title}}',
  },
  ja: {
    take: '{{time}} 発で間に合う',
    takeEarlier: '運行に乱れ・{{time}} 発に乗ろう',
    disrupted: 'バスでは間に合いません',
    leaveTitle: 'そろそろ出発の時間です',
    leaveBody: '{{title}}に間に合う最後のバスは {{stop}} {{time}} 発です',
  },
});
