import type { ReactElement } from 'react';
import { useAction } from '../hooks/useAction';
import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { Notice } from './Notice';

interface ConfirmSheetProps {
  isVisible: boolean;
  title: string;
  /** The consequence. */
  message: string;
  confirmTitle: string;
  cancelTitle?: string;
  isDestructive?: boolean;
  /** The sheet closes when it resolves, and shows the error when it rejects. */
  onConfirm(): Promise<unknown> | undefined;
  onClose(): void;
}

function Choices({
  message,
  confirmTitle,
  cancelTitle = 'Cancel',
  isDestructive = true,
  onConfirm,
  onClose,
}: ConfirmSheetProps): ReactElement {
  const confirm = useAction(async () => {
    await onConfirm();
    onClose();
  });
  return (
    <>
      <AppText color="textSecondary">{message}</AppText>
      <Notice text={confirm.errorText} />
      <Button
        title={confirmTitle}
        variant={isDestructive ? 'danger' : 'primary'}
        isBusy={confirm.isBusy}
        onPress={confirm.run}
      />
      <Button title={cancelTitle} variant="secondary" onPress={onClose} />
    </>
  );
}

export function ConfirmSheet(props: ConfirmSheetProps): ReactElement {
  return (
    <BottomSheet isVisible={props.isVisible} title={props.title} onClose={props.onClose}>
      <Choices {...props} />
    </BottomSheet>
  );
}
