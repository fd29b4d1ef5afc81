import { defineText } from '../define-text';

export const eventsText = defineText({ en: {}, ja: {} });
