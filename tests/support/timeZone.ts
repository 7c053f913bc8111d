import { runInThisContext } from 'node:vm';

// Jest gives each test file a copy of process.env. Only the real object changes the time zone.
const hostEnvironment = runInThisContext('process.env');

/** Zones with no offset, a fractional offset, extreme offsets, and clock changes at midnight. */
export const TEST_TIME_ZONES = [
  'UTC',
  'Europe/Berlin',
  'America/New_York',
  'America/Santiago',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];

export function setTimeZone(timeZone) {
  hostEnvironment.TZ = timeZone;
}
