import type { ReactElement } from 'react';
import type { Child } from '../../api/types';
import { RowGroup } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { usePeople } from '../../hooks/useFamily';

export function ChildRows({ onPress }: { onPress(child: Child): void }): ReactElement {
  return (
    <RowGroup>
      {usePeople().children.map((child) => (
        <ListRow
          key={child.id}
          recordId={child.id}
          leading={<IconTile emoji={child.avatar} tone="warning" />}
          title={child.name}
          detail={`Born ${child.birthYear}`}
          onPress={() => onPress(child)}
        />
      ))}
    </RowGroup>
  );
}
