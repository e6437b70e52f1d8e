import type { ReactElement } from 'react';
import { Tile } from '../../components/Tile';
import { useParentNavigation } from '../../navigation/useParentNavigation';

export function PackingHubTile(): ReactElement {
  const navigation = useParentNavigation();
  return (
    <Tile
      icon="bag-handle"
      tone="violet"
      title="Packing lists"
      detail="For each handover"
      onPress={() => navigation.navigate('Packing')}
    />
  );
}
