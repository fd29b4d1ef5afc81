import { defineText } from '../define-text';

export const onboardingText = defineText({ en: {}, ja: {} });
