import type { ReactElement } from 'react';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { useParentNavigation } from '../../navigation/useParentNavigation';

export function InviteRow(): ReactElement {
  const navigation = useParentNavigation();
  return (
    <ListRow
      leading={<IconTile icon="person-add" tone="info" />}
      title="Invite co-parent"
      detail="Share a code, and plan together"
      onPress={() => navigation.navigate('Invite')}
    />
  );
}
