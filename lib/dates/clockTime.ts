const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

export interface ClockTime {
  hour: number;
  minute: number;
}

export function formatTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Parses `HH:mm`. */
export function parseClockTime(time: string): ClockTime {
  return { hour: Number(time.slice(0, 2)), minute: Number(time.slice(3)) };
}

/** Returns `HH:mm`. A `minute` of -1 or 60 carries into the hour, and wraps at midnight. */
export function formatClockTime({ hour, minute }: ClockTime): string {
  const minuteOfDay = (hour * MINUTES_PER_HOUR + minute + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  return [Math.floor(minuteOfDay / MINUTES_PER_HOUR), minuteOfDay % MINUTES_PER_HOUR]
    .map(formatTwoDigits)
    .join(':');
}
