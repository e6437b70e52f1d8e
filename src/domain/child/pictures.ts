// The first match wins, so the specific words come before the general ones.
const emojiByPattern: [RegExp, string][] = [
  [/\b(swim|pool)/i, '🏊'],
  [/\b(teeth|toothbrush)/i, '🪥'],
  [/\bdentist/i, '🦷'],
  [/\b(doctor|medicine|inhaler|vaccin)/i, '🩺'],
  [/\b(birthday|party)/i, '🎂'],
  [/\b(football|soccer|sports?\b|PE\b)/i, '⚽'],
  [/\b(ballet|danc)/i, '🩰'],
  [/\bguitar/i, '🎸'],
  [/\b(piano|recorder|music|choir|concert|violin)/i, '🎵'],
  [/\b(bag|rucksack)/i, '🎒'],
  [/\b(shoe|trainer|boot)/i, '👟'],
  [/\b(pyjama|bed\b|bedtime|sleep)/i, '🛏️'],
  [/\b(dressed|clothes|uniform)/i, '👕'],
  [/\b(coat|jacket)/i, '🧥'],
  [/\bbreakfast/i, '🥣'],
  [/\b(lunch|snack|dinner)/i, '🥪'],
  [/\b(water|bottle)/i, '💧'],
  [/\b(bath|shower|wash|towel)/i, '🛁'],
  [/\bhomework/i, '✏️'],
  [/\b(read|book|story|library)/i, '📖'],
  [/\b(bunny|rabbit)/i, '🐰'],
  [/\b(teddy|toy)/i, '🧸'],
  [/\bglasses/i, '👓'],
  [/\b(charge|phone|tablet)/i, '🔌'],
  [/\b(holiday|beach|sun cream)/i, '🏖️'],
  [/\bschool/i, '🏫'],
];

/** A picture for an event, item or step, for a child who cannot read it yet. */
export function findPicture(text: string): string | undefined {
  return emojiByPattern.find(([pattern]) => pattern.test(text))?.[1];
}
