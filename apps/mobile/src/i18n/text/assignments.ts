import { defineText } from '../define-text';

export const assignmentsText = defineText({ en: {}, ja: {} });
