import type { ReactElement } from 'react';
import { RowGroup } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { ParentAvatar } from '../../components/ParentAvatar';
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
import { MAX_CHILD_COUNT } from './ChildFields';
import { DeletedChildren } from './DeletedChildren';
import { InviteRow } from './InviteRow';
import { NoChildrenState } from './NoChildrenState';
import { UndoJoinCard } from './UndoJoinCard';

export function FamilyScreen(): ReactElement {
  const navigation = useParentNavigation();
  const family = useFamily();
  const { children, parents, hasCoParent } = usePeople();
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
        <RowGroup>
          {children.map(({ id, name, avatar, birthYear }) => (
            <ListRow
              key={id}
              recordId={id}
              leading={<IconTile emoji={avatar} tone="warning" />}
              title={name}
              detail={`Born ${birthYear}`}
              onPress={() => navigation.navigate('ChildEditor', { childId: id })}
            />
          ))}
        </RowGroup>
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
      <RowGroup>
        {parents
          .filter(({ status }) => status === 'active')
          .map((parent) => (
            <ListRow
              key={parent.id}
              leading={<ParentAvatar parent={parent} />}
              title={parent.isMe ? `${parent.displayName} (you)` : parent.displayName}
              detail={`“${parent.nameForChildren}’s house” to the children`}
            />
          ))}
        {!hasCoParent && <InviteRow />}
      </RowGroup>
      <UndoJoinCard />
    </Screen>
  );
}
