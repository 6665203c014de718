import type { EditorState } from './markdownFormats';

const LIST_ITEM = /^(?:- |(\d+)\. )(.*)$/;

/**
 * If `text` is `previousText` with a line break typed after a list item, starts the next item.
 * A line break after an empty item ends the list.
 */
export function continueList(previousText: string, text: string): EditorState | undefined {
  const previousLines = previousText.split('\n');
  const lineIndex = previousLines.findIndex(
    (line, index) =>
      LIST_ITEM.test(line) && replaceLine(previousLines, index, `${line}\n`).text === text,
  );
  const [line, number, content] = LIST_ITEM.exec(previousLines[lineIndex] ?? '') ?? [];

  if (!line) {
    return undefined;
  }

  const marker = number ? `${Number(number) + 1}. ` : '- ';

  return replaceLine(previousLines, lineIndex, content ? `${line}\n${marker}` : '\n');
}

/** The cursor follows `replacement`. */
function replaceLine(lines: readonly string[], index: number, replacement: string): EditorState {
  const head = [...lines.slice(0, index), replacement].join('\n');

  return {
    text: [head, ...lines.slice(index + 1)].join('\n'),
    selection: { start: head.length, end: head.length },
  };
}
