import { sortLatestFirst, type Message } from './thread';

/** One regular expression source for each word. As on the server, ' and ’ are the same character. */
function listWordPatterns(search: string): string[] {
  return search
    .split(/\s+/)
    .filter(Boolean)
    .map((word) => word.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&').replace(/['’]/g, "['’]"));
}

/** The messages that contain every word of `search`, latest first. */
export function searchMessages(messages: Message[], search: string): Message[] {
  const patterns = listWordPatterns(search).map((pattern) => new RegExp(pattern, 'i'));
  return sortLatestFirst(messages.filter(({ body }) => patterns.every((pattern) => pattern.test(body))));
}

/** Splits `text` around the words of `search`, which must not be blank. The parts join back into `text`. */
export function splitAtMatches(text: string, search: string): { text: string; isMatch: boolean }[] {
  const pattern = new RegExp(`(${listWordPatterns(search).join('|')})`, 'i');
  // With a capturing group, split puts the separators at the odd indexes.
  return text.split(pattern).map((part, index) => ({ text: part, isMatch: index % 2 === 1 }));
}
