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
  /** Hands a `tel:` or `sms:` address to the phone. Rejects if no app takes it. */
  openUrl: (url: string) => Promise<void>;
  /** The screen stays on until each tag that asked for that has been released. */
  keepAwake: (tag: string) => Promise<void>;
  allowSleep: (tag: string) => Promise<void>;
  lightHaptic: () => void;
  hideInSwitcher: (isHidden: boolean) => Promise<void>;
  /** Reports errors and rejections that nothing caught. Returns how to stop. */
  onUncaughtError: (listener: (error: unknown) => void) => () => void;
}
