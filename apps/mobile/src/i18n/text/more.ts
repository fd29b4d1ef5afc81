import { defineText } from '../define-text';

export const moreText = defineText({ en: {}, ja: {} });
