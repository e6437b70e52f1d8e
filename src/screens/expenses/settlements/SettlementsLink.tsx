import type { ReactElement } from 'react';
import { RowGroup } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { sortBy } from '../../../domain/collections';
import { useRecords } from '../../../hooks/useFamily';
import { useFormatter } from '../../../hooks/useFamilyTime';
import { useParentNavigation } from '../../../navigation/useParentNavigation';

/** Renders nothing until the first settlement. */
export function SettlementsLink(): ReactElement | null {
  const navigation = useParentNavigation();
  const formatter = useFormatter();
  const [latest] = sortBy(useRecords('settlements'), ({ createdAt }) => createdAt, 'desc');
  if (!latest) return null;
  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon="checkmark-done" tone="success" />}
        title="Settlement history"
        detail={`Latest: ${formatter.formatInstant(latest.createdAt)}`}
        onPress={() => navigation.navigate('Settlements')}
      />
    </RowGroup>
  );
}
