/** What a shared device knows of its one sign-in. Times are by the device's own clock, which may be wrong. */
export interface LockRecord {
  id: string;
  endsAt: number;
  activeAt: number;
  locked: boolean;
  /** A digest of the PIN with the token, so it is of no use once the sign-in ends. */
  pin?: string;
}
