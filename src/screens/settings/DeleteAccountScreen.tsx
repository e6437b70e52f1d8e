import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { periods } from '../../api/generated/periods';
import { RowGroup } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { PasswordField } from '../../components/form/PasswordField';
import { SubmitButton } from '../../components/form/SubmitButton';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useSession, useSessionController } from '../../hooks/useSession';
import { useSubmit } from '../../hooks/useSubmit';
import { DownloadDataRow } from './DownloadDataRow';

/** Also reached by an account with no family. */
export function DeleteAccountScreen(): ReactElement {
  const navigation = useNavigation();
  const session = useSessionController();
  const api = useSession((state) => state.api);
  const hasFamily = useSession((state) => state.family !== null);
  const [isConfirming, setIsConfirming] = useState(false);
  const form = useForm({ defaultValues: { password: '' } });
  const confirm = async (): Promise<void> => setIsConfirming(await form.trigger());
  const requestDeletion = useSubmit(form, async (body) => {
    await api.call('requestDeletion', { body });
    await session.signOut('deletion_requested');
  });

  return (
    <Screen header={<ScreenHeader title="Delete my data" onBack={navigation.goBack} />}>
      <RowGroup>
        <ListRow
          leading={<IconTile icon="lock-closed" tone="danger" />}
          title="Straight away"
          detail="Your account closes, and every device is signed out."
        />
        <ListRow
          leading={<IconTile icon="trash" tone="danger" />}
          title={`After ${periods.DeletionRequest.purgeDelayDays} days`}
          detail="Your profile, messages, photos, receipts and personal reminders are erased."
        />
        {hasFamily && (
          <ListRow
            leading={<IconTile icon="people" />}
            title="What stays"
            detail="A co-parent is told the date, and keeps the schedule and the expenses under “Former co-parent”. Without a co-parent, the whole family is erased at once."
          />
        )}
      </RowGroup>
      <RowGroup>
        <DownloadDataRow />
      </RowGroup>
      <PasswordField control={form.control} name="password" label="Your password" onSubmit={confirm} />
      <SubmitButton control={form.control} title="Delete my data" variant="danger" onPress={confirm} />
      <ConfirmSheet
        isVisible={isConfirming}
        title="Delete your data?"
        message="Your account closes now. This can’t be undone."
        confirmTitle="Delete for good"
        onConfirm={requestDeletion}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
