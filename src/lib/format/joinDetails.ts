/** "Cardiology · Year 3". Omits the absent details. No line starts with the dot. */
export function joinDetails(details: readonly (string | false | undefined)[]): string {
  return details.filter(Boolean).join('\u00a0· ');
}
