import { defineText } from '../define-text';

export const creditsText = defineText({ en: {}, ja: {} });
