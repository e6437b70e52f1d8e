import type { ReactElement } from 'react';
import type { ToneName } from '../theme';
import { RowGroup } from './Card';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';

interface AddRowProps {
  title: string;
  detail: string;
  tone: ToneName;
  onPress(): void;
}

/** The empty state of a list that is one section of a screen. */
export function AddRow({ tone, ...rowProps }: AddRowProps): ReactElement {
  return (
    <RowGroup>
      <ListRow leading={<IconTile icon="add" tone={tone} />} trailing={null} {...rowProps} />
    </RowGroup>
  );
}
