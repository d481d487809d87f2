import { createStore } from 'zustand';
import type { Tone } from '@/constants/theme';

interface Toast {
  message: string;
  tone: Tone;
  onPress?: () => void;
}

/** The first toast is on screen; the others wait for it. */
export const toastStore = createStore<{ toasts: Toast[] }>(() => ({ toasts: [] }));

export function showToast(message: string, tone: Tone = 'success', onPress?: () => void): void {
  const { toasts } = toastStore.getState();
  if (!toasts.some((toast) => toast.message === message)) {
    toastStore.setState({ toasts: [...toasts, { message, tone, onPress }] });
  }
}

export function dismissToast(): void {
  toastStore.setState(({ toasts }) => ({ toasts: toasts.slice(1) }));
}

export function dismissAllToasts(): void {
  toastStore.setState({ toasts: [] });
}
