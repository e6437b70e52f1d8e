import { buildFamilyRecords } from '../../../test/factories';
import { People } from '../people';
import { getShortName } from './childText';

it.each([
  ['Mum', 'Dad', 'Mum'],
  ['Mummy Alexandria', 'Papa Frederick', 'Mummy'],
  ['Mama Jo', 'Mama Kim', 'Jo'],
  ['Mum', 'Mum', 'Mum'],
])('shortens %j beside %j to %j', (name, otherName, expected) => {
  const { families, parents } = buildFamilyRecords();
  const namedParents = [
    { ...parents[0], nameForChildren: name },
    { ...parents[1], nameForChildren: otherName },
  ];
  expect(getShortName(new People(families[0], namedParents, [], null), 'A')).toBe(expected);
});
