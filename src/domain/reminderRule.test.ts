import { readFileSync } from 'node:fs';

import fc from 'fast-check';
import { parse } from 'yaml';

import { addDaysToDate } from './dates';
import { formatReminderRule, parseReminderRule } from './reminderRule';

const ruleArbitrary = fc.record({
  date: fc.nat(20_000).map((dayCount) => addDaysToDate('2020-01-01', dayCount)),
  time: fc.constantFrom('00:00', '09:05', '23:59'),
  period: fc.option(
    fc.record({
      count: fc.integer({ min: 1, max: 999 }),
      unit: fc.constantFrom('minute', 'hour', 'day', 'week', 'month'),
    }),
    { nil: undefined },
  ),
});

it('parses a rule without a period', () => {
  expect(parseReminderRule('2027-03-01T09:00')).toEqual({ date: '2027-03-01', time: '09:00' });
});

it.each([
  ['P1W', { count: 1, unit: 'week' }],
  ['P3M', { count: 3, unit: 'month' }],
  ['PT45M', { count: 45, unit: 'minute' }],
  ['PT2H', { count: 2, unit: 'hour' }],
  ['P10D', { count: 10, unit: 'day' }],
])('parses the period %s', (text, expected) => {
  expect(parseReminderRule(`2027-01-11T19:00/${text}`).period).toEqual(expected);
});

it('parses every formatted rule to the same value', () => {
  fc.assert(
    fc.property(ruleArbitrary, (rule) => {
      expect(parseReminderRule(formatReminderRule(rule))).toEqual(rule);
    }),
    { seed: 6 },
  );
});

it("formats every rule to the API's pattern", () => {
  const contract = parse(readFileSync('server/api/openapi.yaml', 'utf8'));
  const pattern = new RegExp(contract.components.schemas.Reminder.properties.rule.pattern);

  fc.assert(
    fc.property(ruleArbitrary, (rule) => {
      expect(formatReminderRule(rule)).toMatch(pattern);
    }),
    { seed: 6 },
  );
});
