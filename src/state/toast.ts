import { create } from "zustand";

export interface Offer {
  label: string;
  onPress: () => unknown;
}

export interface Toast {
  message: string;
  offers: Offer[];
  /** The action whose failure this tells of. */
  failureOf?: unknown;
}

export const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(message: string, ...offers: Offer[]): void {
  useToast.setState({ toast: { message, offers } });
}

export function hideToast(): void {
  useToast.setState({ toast: null });
}

export function showFailure(message: string, action: unknown): void {
  useToast.setState({ toast: { message, offers: [], failureOf: action } });
}

/** Once an action has succeeded, the message that it failed is no longer true. */
export function withdrawFailure(action: unknown): void {
  if (useToast.getState().toast?.failureOf === action) hideToast();
}
