export interface TextSelection {
  start: number;
  end: number;
}

export interface EditorState {
  text: string;
  selection: TextSelection;
}

const LINE_PREFIX = /^(#{1,6}|[->]|\d+\.) /;

/** Each function formats the selection, and moves it to where the author types next. */
export const MARKDOWN_FORMATS = {
  heading: (state) => toggleLinePrefixes(state, () => '## '),
  bold: makeBold,
  bulletList: (state) => toggleLinePrefixes(state, () => '- '),
  numberedList: (state) => toggleLinePrefixes(state, (index) => `${index + 1}. `),
  quote: (state) => toggleLinePrefixes(state, () => '> '),
  link: makeLink,
} satisfies Record<string, (state: EditorState) => EditorState>;

export type MarkdownFormat = keyof typeof MARKDOWN_FORMATS;

function makeBold({ text, selection }: EditorState): EditorState {
  const selectedText = text.slice(selection.start, selection.end);

  // Markdown ignores asterisks that have a space on their inner side.
  return selectedText.trim()
    ? replaceRange(text, selection, selectedText.replace(/\S(.*\S)?/g, '**$&**'))
    : replaceRange(text, selection, `${selectedText}**`, '**');
}

function makeLink({ text, selection }: EditorState): EditorState {
  const label = text.slice(selection.start, selection.end);

  return label
    ? replaceRange(text, selection, `[${label}](`, ')')
    : replaceRange(text, selection, '[', '](https://)');
}

function toggleLinePrefixes(
  { text, selection }: EditorState,
  buildPrefix: (lineIndex: number) => string,
): EditorState {
  const start = text.slice(0, selection.start).lastIndexOf('\n') + 1;
  const end = `${text}\n`.indexOf('\n', selection.end);
  const lines = text.slice(start, end).split('\n');
  const hasPrefixes = lines.every((line, index) => line.startsWith(buildPrefix(index)));

  const newLines = lines.map(
    (line, index) => (hasPrefixes ? '' : buildPrefix(index)) + line.replace(LINE_PREFIX, ''),
  );

  return replaceRange(text, { start, end }, newLines.join('\n'));
}

function replaceRange(
  text: string,
  { start, end }: TextSelection,
  beforeCursor: string,
  afterCursor = '',
): EditorState {
  const cursor = start + beforeCursor.length;

  return {
    text: text.slice(0, start) + beforeCursor + afterCursor + text.slice(end),
    selection: { start: cursor, end: cursor },
  };
}
