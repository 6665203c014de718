import type { EditorState } from './markdownFormats';

const LIST_ITEM = /^(?:- |(\d+)\. )(.*)$/;

/**
 * If `text` is `previous` with a line break typed at the end of a list item, starts the next item.
 * A line break after an empty item ends the list.
 */
export function continueList(previous: EditorState, text: string): EditorState | undefined {
  const previousLines = previous.text.split('\n');
  const lineIndex = previous.text.slice(0, previous.selection.start).split('\n').length - 1;
  const [line, number, content] = LIST_ITEM.exec(previousLines[lineIndex] ?? '') ?? [];

  if (!line || replaceLine(previousLines, lineIndex, `${line}\n`).text !== text) {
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
