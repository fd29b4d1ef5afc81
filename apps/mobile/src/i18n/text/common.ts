import { defineText } from '../define-text';

export const commonText = defineText({ en: {}, ja: {} });
