import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

export interface Toast {
  message: string;
  tone?: 'success' | 'danger';
  action?: { label: string; onPress(): void };
}

export const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(toast: Toast): void {
  useToast.setState({ toast });
  AccessibilityInfo.announceForAccessibility(toast.message);
}

export const hideToast = () => useToast.setState({ toast: null });
