import { defineText } from '../define-text';

export const roomsText = defineText({ en: {}, ja: {} });
