/** Text that is pasted from a PDF has a line break wherever the page had one. */
export function collapseWhitespace(text: string): string {
  return text.trim().replace(/\s+/g, ' ');
}
