import { defineText } from '../define-text';

export const settingsText = defineText({ en: {}, ja: {} });
