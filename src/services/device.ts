/** The system draws this above the app lock, so it never quotes the journal. */
export interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
}

/** The phone's one-line calls. */
export interface Device {
  /** Asks before something that cannot be undone. */
  confirm: (question: Question) => Promise<boolean>;
  openSettings: () => Promise<void>;
  lightHaptic: () => void;
  hideInSwitcher: (isHidden: boolean) => Promise<void>;
  /** Reports errors and rejections that nothing caught. Returns how to stop. */
  onUncaughtError: (listener: (error: unknown) => void) => () => void;
}
