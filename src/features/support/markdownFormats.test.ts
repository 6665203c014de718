import { MARKDOWN_FORMATS, type MarkdownFormat } from './markdownFormats';

// One | is the cursor, and two enclose the selection.
it.each<[MarkdownFormat, string, string]>([
  ['bold', 'File |early |please', 'File **early** |please'],
  ['bold', 'File |', 'File **|**'],
  ['heading', 'Intro\nSte|ps\nEnd', 'Intro\n## Steps|\nEnd'],
  ['heading', '## Ste|ps', 'Steps|'],
  ['heading', '|\nText', '## |\nText'],
  ['bulletList', 'o|ne\ntw|o', '- one\n- two|'],
  ['numberedList', '|- one\n- two|', '1. one\n2. two|'],
  ['quote', 'Check|', '> Check|'],
  ['link', 'Open |the portal|.', 'Open [the portal](|).'],
  ['link', 'Open |', 'Open [|](https://)'],
])('applies %s to %j', (format, input, expected) => {
  const [before = '', selected = '', after] = input.split('|');
  const end = before.length + (after === undefined ? 0 : selected.length);

  const { text, selection } = MARKDOWN_FORMATS[format]({
    text: input.replaceAll('|', ''),
    selection: { start: before.length, end },
  });

  expect(`${text.slice(0, selection.start)}|${text.slice(selection.end)}`).toBe(expected);
});
