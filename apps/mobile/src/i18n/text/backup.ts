import { defineText } from '../define-text';

export const backupText = defineText({ en: {}, ja: {} });
