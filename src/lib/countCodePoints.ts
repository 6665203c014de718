/** Measures text as the server does: `length` would count an emoji twice. */
export function countCodePoints(text: string): number {
  return [...text].length;
}
