import { create } from "zustand";

export interface Toast {
  message: string;
  offer?: { label: string; onPress: () => unknown } | undefined;
}

export const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(message: string, offer?: Toast["offer"]): void {
  useToast.setState({ toast: { message, offer } });
}

export function hideToast(): void {
  useToast.setState({ toast: null });
}
