/** "Cardiology · Year 3". Omits absent and repeated details. No line starts with the dot. */
export function joinDetails(details: readonly (string | false | undefined)[]): string {
  return [...new Set(details)].filter(Boolean).join('\u00a0· ');
}
