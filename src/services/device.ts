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
  /** Answers each open question with no. It stays above the app lock, where anyone could agree. */
  withdrawQuestions: () => void;
  openSettings: () => Promise<void>;
  /** Hands a `tel:` or `sms:` address to the phone. Rejects if no app takes it. */
  openUrl: (url: string) => Promise<void>;
  /** The screen stays on until each tag that asked for that has been released. */
  keepAwake: (tag: string) => Promise<void>;
  allowSleep: (tag: string) => Promise<void>;
  lightHaptic: () => void;
  hideInSwitcher: (isHidden: boolean) => Promise<void>;
  /** Has `Date` follow the phone's present time zone. */
  noticeTimeZone: () => void;
  uses24Hours: () => boolean;
  /** Reports errors and rejections that nothing caught. Returns how to stop. */
  onUncaughtError: (listener: (error: unknown) => void) => () => void;
}
