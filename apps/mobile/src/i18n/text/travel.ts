import { defineText } from '../define-text';

export const travelText = defineText({ en: {}, ja: {} });
