export const NO_BREAK_SPACE = '\u00A0';

/** Unicode code points, the unit of the server's limits. */
export function countCharacters(text: string): number {
  return [...text].length;
}

/** "Mia", "Mia and Leo", "Mia, Leo and Ava". */
export function joinNames(names: string[]): string {
  return names.length > 1 ? `${names.slice(0, -1).join(', ')} and ${names.at(-1)}` : (names[0] ?? '');
}

/** "1 night", "2 nights". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** "2 nights", which never wraps after the number. */
export function formatNightCount(count: number): string {
  return formatCount(count, 'night').replace(' ', NO_BREAK_SPACE);
}

export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
