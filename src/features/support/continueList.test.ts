import { continueList } from './continueList';

it.each([
  ['- one', '- one\n', '- one\n- '],
  ['9. nine\nEnd', '9. nine\n\nEnd', '9. nine\n10. \nEnd'],
  ['- one\n- ', '- one\n- \n', '- one\n\n'],
])('turns %j, typed on to %j, into %j', (previousText, text, expected) => {
  expect(continueList(previousText, text)?.text).toBe(expected);
});

it.each([
  ['Text', 'Text\n'],
  ['- one', '- one!'],
  ['- one\n-', '- one\n'],
])('leaves the change from %j to %j alone', (previousText, text) => {
  expect(continueList(previousText, text)).toBeUndefined();
});
