import { buildMessage } from '../../../test/eventFactories';
import { searchMessages, splitAtMatches } from './search';

it.each([
  ['RECORD', 1],
  ['share  recorder', 1],
  ['recorder violin', 0],
  ["Mia's", 1],
  ['(50%', 1],
  ['s.*e', 0],
])('searches for %j and finds %i messages', (search, messageCount) => {
  const messages = [buildMessage({ body: 'Mia’s recorder (50% share)' })];
  expect(searchMessages(messages, search)).toHaveLength(messageCount);
});

it('marks each word of the search in its own case', () => {
  const parts = splitAtMatches('Shoes, then more shoes for Leo', 'leo shoes');
  expect(parts.map(({ text, isMatch }) => (isMatch ? `[${text}]` : text)).join('')).toBe(
    '[Shoes], then more [shoes] for [Leo]',
  );
});
