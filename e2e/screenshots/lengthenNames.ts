import { addChild, buildPattern, type TestFamily } from '../../server/dev/factories';

const extraChildren = [
  { name: 'Anastasia-Wilhelmina', avatar: '🦄' },
  { name: 'Christopher-Alexander', avatar: '🐼' },
  { name: 'Oluwadamilola Grace', avatar: '🐸' },
  { name: 'Bartholomew Sebastian', avatar: '🦁' },
];

/** Gives `family` six children and long names. Each name keeps its start, by which the scenes find it. */
export async function lengthenNames({ id, alex, sam, miaId, leoId }: TestFamily) {
  await alex.api.call('PATCH', `/families/${id}`, { name: 'The Featherstonehaugh-Montgomery Family' });
  await alex.api.call('PATCH', `/parents/${alex.id}`, {
    displayName: 'Alexandria Featherstonehaugh',
    nameForChildren: 'Mummy Alexandria',
  });
  await sam.api.call('PATCH', `/parents/${sam.id}`, {
    displayName: 'Samuel-Frederick Montgomery',
    nameForChildren: 'Papa Frederick',
  });
  await alex.api.call('PATCH', `/children/${miaId}`, { name: 'Mia-Josephine Charlotte' });
  await alex.api.call('PATCH', `/children/${leoId}`, { name: 'Leopold Maximilian' });

  const childIds = [];
  for (const fields of extraChildren) childIds.push(await addChild(alex, fields));
  const patternId = await alex.api.create('/patterns', buildPattern(alex, childIds, '2026-12-28'));
  await sam.api.call('POST', `/patterns/${patternId}/accept`);
}
