import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionHeader } from '../../components/SectionHeader';
import { TileGrid } from '../../components/Tile';
import { formatCount } from '../../domain/text';
import { useFamily, usePeople } from '../../hooks/useFamily';
import { useParentNavigation } from '../../navigation/useParentNavigation';
import { DevicesHubTile } from '../child/DevicesHubTile';
import { MoodsHubTile } from '../moods/MoodsHubTile';
import { PackingHubTile } from '../packing/PackingHubTile';
import { PhotosHubTile } from '../photos/PhotosHubTile';
import { RemindersHubTile } from '../reminders/RemindersHubTile';
import { RoutinesHubTile } from '../routines/RoutinesHubTile';
import { ChildRows } from './ChildRows';
import { DeletedChildren } from './DeletedChildren';
import { NoChildrenState } from './NoChildrenState';
import { ParentRows } from './ParentRows';
import { UndoJoinCard } from './UndoJoinCard';
import { MAX_CHILD_COUNT } from './useChildForm';

export function FamilyScreen(): ReactElement {
  const navigation = useParentNavigation();
  const family = useFamily();
  const { children } = usePeople();
  const addAction = { title: 'Add a child', onPress: () => navigation.navigate('ChildEditor') };

  return (
    <Screen
      header={
        <ScreenHeader
          title={family.name}
          subtitle={
            children.length > 0
              ? `Two homes · ${formatCount(children.length, 'child', 'children')}`
              : 'Two homes'
          }
          hasGlow
        />
      }
    >
      <SectionHeader
        title="Children"
        action={children.length > 0 && children.length < MAX_CHILD_COUNT ? addAction : undefined}
      />
      {children.length === 0 ? (
        <NoChildrenState />
      ) : (
        <ChildRows onPress={({ id }) => navigation.navigate('ChildEditor', { childId: id })} />
      )}
      <DeletedChildren />
      <TileGrid>
        <PackingHubTile />
        <RoutinesHubTile />
        <PhotosHubTile />
        <MoodsHubTile />
        <RemindersHubTile />
        <DevicesHubTile />
      </TileGrid>
      <SectionHeader title="Parents" />
      <ParentRows />
      <UndoJoinCard />
    </Screen>
  );
}
