export interface PackingTemplate {
  name: string;
  emoji: string;
  items: { text: string; mustComeBack: boolean }[];
}

function createTemplate(name: string, emoji: string, texts: string[]): PackingTemplate {
  return { name, emoji, items: texts.map((text) => ({ text, mustComeBack: false })) };
}

export const packingTemplates = [
  createTemplate('School days', '🎒', [
    'School bag',
    'Uniform',
    'School shoes',
    'Reading book',
    'Homework',
    'Lunch box',
    'Water bottle',
  ]),
  createTemplate('Weekend', '🧸', ['Pyjamas', 'Change of clothes', 'Toothbrush', 'Favourite toy', 'Coat']),
  createTemplate('Holiday', '🏖️', [
    'Clothes for each day',
    'Pyjamas',
    'Toothbrush',
    'Swimming things',
    'Sun cream',
    'Medicine',
    'Passport',
    'Charger',
  ]),
  createTemplate('Sports', '⚽', ['Sports kit', 'Trainers', 'Water bottle', 'Towel', 'Snack']),
];
