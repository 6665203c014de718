import fc from 'fast-check';

import { setTimeZoneForEachTest, TIME_ZONES } from '@test/timeZones';

import { formatReminderRule, parseReminderRule, toLocalDateTime } from './reminderRule';
import { findCourseReminderTime, listRuleTimes } from './reminderTimes';

function listLocalTimes(rule: string, after: string, limit: number) {
  return listRuleTimes(parseReminderRule(rule), new Date(after), limit).map((time) =>
    formatReminderRule(toLocalDateTime(time)),
  );
}

describe.each(TIME_ZONES)('in %s', (timeZone) => {
  setTimeZoneForEachTest(timeZone);

  it('lists a future one-time rule once', () => {
    expect(listLocalTimes('2027-03-01T09:00', '2027-01-09T12:00', 5)).toEqual(['2027-03-01T09:00']);
  });

  it('lists nothing for a one-time rule whose time has come', () => {
    expect(listLocalTimes('2027-03-01T09:00', '2027-03-01T09:00', 5)).toEqual([]);
  });

  it('continues a weekly rule that started years ago', () => {
    expect(listLocalTimes('2021-01-11T19:00/P1W', '2027-01-11T18:59', 2)).toEqual([
      '2027-01-11T19:00',
      '2027-01-18T19:00',
    ]);
  });

  it('returns a monthly rule from the 31st to the 31st after each short month', () => {
    expect(listLocalTimes('2027-01-31T10:00/P1M', '2027-01-09T12:00', 5)).toEqual([
      '2027-01-31T10:00',
      '2027-02-28T10:00',
      '2027-03-31T10:00',
      '2027-04-30T10:00',
      '2027-05-31T10:00',
    ]);
  });

  it('skips the night for an hourly rule', () => {
    expect(listLocalTimes('2027-01-09T14:30/PT1H', '2027-01-09T21:00', 2)).toEqual([
      '2027-01-09T21:30',
      '2027-01-10T08:30',
    ]);
  });

  it('keeps the first time of an hourly rule at night', () => {
    expect(listLocalTimes('2027-01-09T23:00/PT1H', '2027-01-09T21:00', 1)).toEqual([
      '2027-01-09T23:00',
    ]);
  });

  it('lists the same times from any starting point', () => {
    const periods = fc.constantFrom('PT45M', 'PT2H', 'PT24H', 'P1D', 'P2W', 'P1M', 'P3M');

    fc.assert(
      fc.property(periods, fc.nat(70), (period, index) => {
        const rule = parseReminderRule(`2027-01-31T00:30/${period}`);
        const times = listRuleTimes(rule, new Date('2027-01-01T00:00'), 80);

        expect(listRuleTimes(rule, times[index]!, 3)).toEqual(times.slice(index + 1, index + 4));
      }),
      { seed: 6, numRuns: 40 },
    );
  });

  it.each([
    ['weeks ahead', '2027-01-09T15:00', '2027-02-05T09:00'],
    ['before 09:00 three days ahead', '2027-02-05T08:59', '2027-02-05T09:00'],
    ['at 09:00 three days ahead', '2027-02-05T09:00', '2027-02-06T09:00'],
    ['after 09:00 three days ahead', '2027-02-05T15:00', '2027-02-06T09:00'],
    ['on the evening before the start', '2027-02-07T21:00', '2027-02-08T09:00'],
  ])('times a course reminder that is set %s', (_description, enabledAt, expected) => {
    expect(findCourseReminderTime('2027-02-08', new Date(enabledAt))).toEqual(new Date(expected));
  });

  it('has no time for a course reminder that is set after 09:00 on the start date', () => {
    expect(findCourseReminderTime('2027-02-08', new Date('2027-02-08T09:01'))).toBeUndefined();
  });
});

describe('across a daylight-saving change', () => {
  setTimeZoneForEachTest('America/New_York');

  it('keeps the local hour', () => {
    const rule = parseReminderRule('2027-03-13T19:00/P1D');

    expect(listRuleTimes(rule, new Date('2027-03-13T12:00'), 2)).toEqual([
      new Date('2027-03-13T19:00-05:00'),
      new Date('2027-03-14T19:00-04:00'),
    ]);
  });

  it('moves a skipped time forward on that day only', () => {
    expect(listLocalTimes('2027-03-14T02:30/P1D', '2027-03-13T12:00', 2)).toEqual([
      '2027-03-14T03:30',
      '2027-03-15T02:30',
    ]);
  });

  it('does not list a repeated time a second time', () => {
    expect(listLocalTimes('2027-11-01T01:30/P1D', '2027-11-07T01:10-05:00', 1)).toEqual([
      '2027-11-08T01:30',
    ]);
  });
});

describe.each([
  ['Europe/Moscow', '2027-01-11T16:00Z'],
  ['Asia/Vladivostok', '2027-01-11T09:00Z'],
])('after the device moves to %s', (timeZone, expected) => {
  setTimeZoneForEachTest(timeZone);

  it('times the same rule by the new local clock', () => {
    const rule = parseReminderRule('2027-01-04T19:00/P1W');

    expect(listRuleTimes(rule, new Date('2027-01-09T12:00Z'), 1)).toEqual([new Date(expected)]);
  });
});
