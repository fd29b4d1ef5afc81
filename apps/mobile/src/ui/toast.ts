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
  /** `top` keeps the toast off a screen's main buttons. Defaults to the host's position. */
  position?: 'top';
};

let visibleToast: ToastContent | null = null;
let queuedToasts: ToastContent[] = [];

/** Replaces the visible toast. */
export function showToast(content: ToastContent): void {
  AccessibilityInfo.announceForAccessibility(content.message);
  displayToast(content);
}

/** Shows the visible toast again, in the most recently mounted host. */
export function redisplayToast(): void {
  if (visibleToast) displayToast(visibleToast);
}

function displayToast(content: ToastContent): void {
  const isExtended = content.action !== undefined || content.isError === true;
  visibleToast = content;
  Toast.show({
    type: 'message',
    props: content,
    position: content.position,
    visibilityTime: isExtended ? EXTENDED_VISIBLE_DURATION_MS : VISIBLE_DURATION_MS,
    onHide: showNextToast,
  });
}

export function showErrorToast(message: string): void {
  showToast({ message, isError: true });
}

/** Waits for the visible toast, so that a background event never replaces an undo action. */
export function queueToast(content: ToastContent): void {
  if (visibleToast) queuedToasts.push(content);
  else showToast(content);
}

export function clearToastQueue(): void {
  visibleToast = null;
  queuedToasts = [];
}

function showNextToast(): void {
  visibleToast = null;
  const nextToast = queuedToasts.shift();
  if (nextToast) showToast(nextToast);
}
