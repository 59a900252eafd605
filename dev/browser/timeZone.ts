const AFTERNOON_HOUR = 14;

/** A fixed-offset time zone in which `now` is between 14:00 and 15:00. */
export function getAfternoonTimeZone(now: number): string {
  const hoursBehindUtc = new Date(now).getUTCHours() - AFTERNOON_HOUR;
  // The sign of an Etc/GMT name is inverted: Etc/GMT+3 is three hours behind UTC.
  return `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;
}

export function getProcessTimeZone(): string {
  return Intl.DateTimeFormat().resolvedOptions().timeZone;
}
