import { create } from "zustand";

export interface Toast {
  message: string;
  offer?: { label: string; onPress: () => unknown } | undefined;
  /** The action whose failure this tells of. */
  failureOf?: unknown;
}

export const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(message: string, offer?: Toast["offer"]): void {
  useToast.setState({ toast: { message, offer } });
}

export function hideToast(): void {
  useToast.setState({ toast: null });
}

export function showFailure(message: string, action: unknown): void {
  useToast.setState({ toast: { message, failureOf: action } });
}

/** Once an action has succeeded, the message that it failed is no longer true. */
export function withdrawFailure(action: unknown): void {
  if (useToast.getState().toast?.failureOf === action) hideToast();
}
