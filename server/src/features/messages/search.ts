import { and, ilike, type SQL } from 'drizzle-orm';
import { messages } from './tables.js';

/** An iPhone types ’ where Android types ', so an apostrophe becomes the one-character wildcard. */
function toLikePattern(word: string): string {
  return `%${word.replace(/[\\%_]/g, '\\$&').replace(/['’]/g, '_')}%`;
}

/** Matches the messages that contain every word of `search`. */
export function getSearchCondition(search: string): SQL | undefined {
  return and(...search.split(/\s+/).map((word) => ilike(messages.body, toLikePattern(word))));
}
