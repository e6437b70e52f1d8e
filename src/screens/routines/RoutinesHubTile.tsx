import type { ReactElement } from 'react';
import { Tile } from '../../components/Tile';
import { useParentNavigation } from '../../navigation/useParentNavigation';

export function RoutinesHubTile(): ReactElement {
  const navigation = useParentNavigation();
  return (
    <Tile
      icon="sunny"
      tone="success"
      title="Routines"
      detail="For both homes"
      onPress={() => navigation.navigate('Routines')}
    />
  );
}
