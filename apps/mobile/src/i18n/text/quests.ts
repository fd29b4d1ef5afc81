import { defineText } from '../define-text';

export const questsText = defineText({ en: {}, ja: {} });
