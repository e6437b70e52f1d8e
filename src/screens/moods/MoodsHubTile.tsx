import type { ReactElement } from 'react';
import { Tile } from '../../components/Tile';
import { useParentNavigation } from '../../navigation/useParentNavigation';

export function MoodsHubTile(): ReactElement {
  const navigation = useParentNavigation();
  return (
    <Tile
      icon="happy"
      tone="warning"
      title="Moods"
      detail="The last 30 days"
      onPress={() => navigation.navigate('MoodHistory')}
    />
  );
}
