import { defineText } from '../define-text';

export const widgetText = defineText({ en: {}, ja: {} });
