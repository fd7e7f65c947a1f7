export interface Clock {
  /** Milliseconds since the Unix epoch. */
  getNowMs(): number;
  /** The IANA zone, read from the OS on each call: `Date` keeps a stale offset on Hermes. */
  getTimeZone(): string;
  uses24HourClock(): boolean;
}
