import { create } from 'zustand';
import { describeError } from '@/services/i18n';

interface Toast {
  message: string;
  tone: 'positive' | 'danger';
  action?: { label: string; onPress: () => void };
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

export const showToast = (message: string, action?: Toast['action']) =>
  useToastStore.setState({ toast: { message, tone: 'positive', action } });

/** For a failure that has no form to appear in. */
export const showError = (error: unknown) =>
  useToastStore.setState({ toast: { message: describeError(error), tone: 'danger' } });

export const hideToast = () => useToastStore.setState({ toast: null });
