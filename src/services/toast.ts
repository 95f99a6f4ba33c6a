import { AccessibilityInfo } from 'react-native';
import { Toast } from 'toastify-react-native';

export interface ToastContent {
  kind: 'success' | 'error';
  message: string;
  detail?: string;
  action?: { label: string; onPress: () => void };
}

const DURATION_MS = 3500;
const DURATION_WITH_ACTION_MS = 6000;

/** Replaces the current toast and announces the new one to screen readers. */
export function showToast(content: ToastContent): void {
  const { message, detail, action } = content;
  Toast.show({ props: content, visibilityTime: action ? DURATION_WITH_ACTION_MS : DURATION_MS });
  AccessibilityInfo.announceForAccessibility([message, detail].filter(Boolean).join(', '));
}

export function hideToast(): void {
  Toast.hide();
}
