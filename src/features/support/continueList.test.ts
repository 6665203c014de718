import { continueList } from './continueList';

/** `|` marks the cursor in `markedText`. */
function typeText(markedText: string, typedText: string) {
  const start = markedText.indexOf('|');
  const previous = { text: markedText.replace('|', ''), selection: { start, end: start } };

  return continueList(previous, markedText.replace('|', typedText))?.text;
}

it.each([
  ['- one|', '- one\n- '],
  ['9. nine|\nEnd', '9. nine\n10. \nEnd'],
  ['- one\n- |', '- one\n\n'],
])('turns %j into %j on a line break', (markedText, expected) => {
  expect(typeText(markedText, '\n')).toBe(expected);
});

it.each([
  ['Text|', '\n'],
  ['- one|', '!'],
  ['- o|ne', '\n'],
  ['- one\n|\nText', '\n'],
])('leaves %j alone when %j is typed', (markedText, typedText) => {
  expect(typeText(markedText, typedText)).toBeUndefined();
});
