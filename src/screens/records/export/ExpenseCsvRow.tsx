import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { useAction } from '../../../hooks/useAction';
import { useFamilyScope } from '../../../hooks/useFamily';

export function ExpenseCsvRow(): ReactElement {
  const { api, services } = useFamilyScope();
  const share = useAction(() =>
    services.files.shareDownload(api.getSource('downloadExpenseCsv'), {
      name: 'twinporch-expenses.csv',
      mimeType: 'text/csv',
    }),
  );
  return (
    <ListRow
      leading={
        share.errorText ? (
          <IconTile icon="alert-circle" tone="danger" />
        ) : (
          <IconTile icon="grid" tone="success" />
        )
      }
      title="Expenses as a spreadsheet"
      detail={share.errorText ?? 'A CSV file of every expense, with both shares'}
      trailing={share.isBusy ? <ActivityIndicator aria-hidden /> : undefined}
      onPress={share.run}
    />
  );
}
