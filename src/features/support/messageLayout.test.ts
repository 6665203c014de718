import { buildMessage } from '@test/threadBuilders';

import { buildMessageLayouts } from './messageLayout';

it("groups an author's messages that are minutes apart", () => {
  const layouts = buildMessageLayouts([
    buildMessage({ sentAt: '2027-03-01T09:00' }),
    buildMessage({ sentAt: '2027-03-01T09:04' }),
    buildMessage({ sentAt: '2027-03-01T09:05', authorRole: 'consultant' }),
    buildMessage({ sentAt: '2027-03-01T09:30', authorRole: 'consultant' }),
  ]);

  expect(layouts.map((layout) => layout.startsGroup)).toEqual([true, false, true, true]);
  expect(layouts.map((layout) => layout.endsGroup)).toEqual([false, true, true, true]);
});

it('starts a day at local midnight', () => {
  const layouts = buildMessageLayouts(
    ['2027-03-01T08:00', '2027-03-01T23:59', '2027-03-02T00:01'].map((sentAt) =>
      buildMessage({ sentAt }),
    ),
  );

  expect(layouts.map((layout) => layout.startsDay)).toEqual([true, false, true]);
});
