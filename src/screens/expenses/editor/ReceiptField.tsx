import type { ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { RowGroup } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { Column } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { useServices } from '../../../hooks/useSession';
import { PhotoPicker } from '../../photos/PhotoPicker';
import { Thumbnail } from '../../photos/Thumbnail';
import { useReceiptSource } from '../useReceiptSource';
import type { ExpenseValues } from './expenseValues';

type Receipt = ExpenseValues['receipt'];

function AttachedReceipt({
  receipt,
  onRemove,
}: {
  receipt: NonNullable<Receipt>;
  onRemove(): void;
}): ReactElement {
  return (
    <RowGroup>
      <ListRow
        leading={<Thumbnail source={useReceiptSource(receipt.id, 'thumbnail', receipt.uri)} size={56} />}
        title="Receipt attached"
        detail="Only the two of you can see it"
        trailing={
          <IconButton variant="plain" icon="trash-outline" label="Remove receipt" onPress={onRemove} />
        }
      />
    </RowGroup>
  );
}

export function ReceiptField({
  value,
  onChange,
}: {
  value: Receipt;
  onChange(receipt: Receipt): void;
}): ReactElement {
  const { createId } = useServices();
  if (value) return <AttachedReceipt receipt={value} onRemove={() => onChange(null)} />;
  return (
    <Column gap="sm">
      <AppText variant="label">Receipt (optional)</AppText>
      <PhotoPicker maxCount={1} onPick={([photo]) => onChange({ id: createId(), uri: photo?.uri })} />
    </Column>
  );
}
