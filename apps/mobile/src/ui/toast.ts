import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import type { IconComponent } from './icon';

const VISIBLE_DURATION_MS = 3500;
const EXTENDED_VISIBLE_DURATION_MS = 6000;

export type ToastContent = {
  message: string;
  icon?: IconComponent;
  action?: { label: string; onPress: () => void };
  isError?: boolean;
};

let isToastVisible = false;
let queuedToasts: ToastContent[] = [];

/** Replaces the visible toast. */
export function showToast(content: ToastContent): void {
  const isExtended = content.action !== undefined || content.isError === true;
  isToastVisible = true;
  AccessibilityInfo.announceForAccessibility(content.message);
  Toast.show({
    type: 'message',
    props: content,
    visibilityTime: isExtended ? EXTENDED_VISIBLE_DURATION_MS : VISIBLE_DURATION_MS,
    onHide: showNextToast,
  });
}

export function showErrorToast(message: string): void {
  showToast({ message, isError: true });
}

/** Waits for the visible toast, so that a background event never replaces an undo action. */
export function queueToast(content: ToastContent): void {
  if (isToastVisible) queuedToasts.push(content);
  else showToast(content);
}

export function clearToastQueue(): void {
  isToastVisible = false;
  queuedToasts = [];
}

function showNextToast(): void {
  isToastVisible = false;
  const nextToast = queuedToasts.shift();
  if (nextToast) showToast(nextToast);
}
