import { NOTIFICATION_BUDGET, selectWithinBudget } from './notificationBudget';

function buildDailyOccurrences(firstDay: number, count: number) {
  return Array.from({ length: count }, (_, index) => ({
    firesAt: new Date(2027, 0, firstDay + index),
  }));
}

it('selects the soonest 60 of more than 64 occurrences', () => {
  const occurrences = buildDailyOccurrences(1, 100);

  expect([...selectWithinBudget([occurrences], NOTIFICATION_BUDGET)]).toEqual(
    occurrences.slice(0, 60),
  );
});

it("selects a distant reminder's next occurrence before a frequent reminder's later ones", () => {
  const frequent = buildDailyOccurrences(1, 100);
  const distant = buildDailyOccurrences(300, 2);

  expect(selectWithinBudget([frequent, distant], NOTIFICATION_BUDGET)).toEqual(
    new Set([...frequent.slice(0, 59), distant[0]]),
  );
});

it('selects the soonest reminders when there are more than 60', () => {
  const lists = Array.from({ length: 200 }, (_, index) => buildDailyOccurrences(200 - index, 3));

  expect(selectWithinBudget(lists, NOTIFICATION_BUDGET)).toEqual(
    new Set(lists.slice(140).map(([next]) => next)),
  );
});
