import { create } from 'zustand';

export interface Toast {
  kind: 'success' | 'error' | 'info';
  message: string;
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(kind: Toast['kind'], message: string): void {
  useToastStore.setState({ toast: { kind, message } });
}

export function dismissToast(): void {
  useToastStore.setState({ toast: null });
}
