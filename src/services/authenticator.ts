/** Face, fingerprint or passcode. */
export interface Authenticator {
  /** False only if the phone has no screen lock at all. */
  isAvailable: () => Promise<boolean>;
  authenticate: (reason: string) => Promise<boolean>;
}
