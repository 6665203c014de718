import { runInThisContext } from 'node:vm';

/** Both extremes of the UTC offset, a half-hour offset, and daylight saving at 02:00 and at 00:00. */
export const TIME_ZONES = [
  'UTC',
  'Europe/Moscow',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
  'Asia/Kolkata',
  'America/New_York',
  'America/Santiago',
];

// A test's `process` is a copy. Node reloads the time zone only when the real `process.env` changes.
const realEnvironment: NodeJS.ProcessEnv = runInThisContext('process.env');

/** Sets the time zone for each test of the enclosing `describe`, and restores it afterwards. */
export function setTimeZoneForEachTest(timeZone: string): void {
  const originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

  beforeEach(() => {
    realEnvironment.TZ = timeZone;
  });

  afterEach(() => {
    realEnvironment.TZ = originalTimeZone;
  });
}
