import type { ReactElement } from 'react';
import { RowGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { ParentAvatar } from '../../components/ParentAvatar';
import type { ParentView } from '../../domain/people';
import { usePeople } from '../../hooks/useFamily';
import { useParentNavigation } from '../../navigation/useParentNavigation';
import { InviteRow } from './InviteRow';

const statusNotes = { placeholder: ' (not joined yet)', active: '', left: ' (left)' };

function ParentRow({ parent, onPress }: { parent: ParentView; onPress?(): void }): ReactElement {
  return (
    <ListRow
      recordId={parent.id}
      leading={<ParentAvatar parent={parent} />}
      title={parent.displayName + (parent.isMe ? ' (you)' : statusNotes[parent.status])}
      detail={`“${parent.nameForChildren}’s house” to the children`}
      onPress={onPress}
    />
  );
}

export function ParentRows(): ReactElement {
  const navigation = useParentNavigation();
  const { me, coParent, hasCoParent } = usePeople();
  return (
    <RowGroup>
      <ParentRow parent={me} onPress={() => navigation.navigate('Profile')} />
      <ParentRow
        parent={coParent}
        onPress={hasCoParent ? undefined : () => navigation.navigate('CoParentName')}
      />
      {!hasCoParent && <InviteRow />}
    </RowGroup>
  );
}
