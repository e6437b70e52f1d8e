import type { AreaRoutes } from '../../navigation/types';
import { PackingItemScreen } from './PackingItemScreen';
import { PackingListScreen } from './PackingListScreen';
import { PackingScreen } from './PackingScreen';

export type PackingParams = {
  Packing: undefined;
  PackingList: { childId: string; date: string };
  PackingItem: { itemId: string };
};

export const packingRoutes: AreaRoutes = {
  details: { Packing: PackingScreen, PackingList: PackingListScreen },
  sheets: { PackingItem: PackingItemScreen },
};
