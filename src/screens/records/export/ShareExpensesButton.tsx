import { useState, type ReactElement } from 'react';
import { BottomSheet } from '../../../components/BottomSheet';
import { RowGroup } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { RecordLink } from '../RecordLink';
import { ExpenseCsvRow } from './ExpenseCsvRow';

export function ShareExpensesButton(): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const close = (): void => setIsOpen(false);
  return (
    <>
      <IconButton icon="share-outline" label="Share expenses" onPress={() => setIsOpen(true)} />
      <BottomSheet isVisible={isOpen} title="Share expenses" onClose={close}>
        <RowGroup>
          <ExpenseCsvRow />
          <RecordLink screen="RecordExport" onPress={close} />
        </RowGroup>
      </BottomSheet>
    </>
  );
}
