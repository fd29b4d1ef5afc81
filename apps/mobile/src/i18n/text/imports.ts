import { defineText } from '../define-text';

export const importsText = defineText({ en: {}, ja: {} });
