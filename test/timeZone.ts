declare const setProcessTimeZone: (timeZone: string) => void;

/** Sets the IANA time zone of `Date` until the end of the current test. The default is UTC. */
export function setTimeZone(timeZone: string): void {
  setProcessTimeZone(timeZone);
}
