import { defineText } from '../define-text';

export const restaurantsText = defineText({ en: {}, ja: {} });
