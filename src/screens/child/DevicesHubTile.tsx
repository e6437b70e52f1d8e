import type { ReactElement } from 'react';
import { Tile } from '../../components/Tile';
import { useParentNavigation } from '../../navigation/useParentNavigation';

export function DevicesHubTile(): ReactElement {
  const navigation = useParentNavigation();
  return (
    <Tile
      icon="phone-portrait"
      tone="neutral"
      title="Devices"
      detail="A child’s own phone"
      onPress={() => navigation.navigate('ChildDevices')}
    />
  );
}
