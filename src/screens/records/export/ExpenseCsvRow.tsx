import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { useAction } from '../../../hooks/useAction';
import { useFamilyScope } from '../../../hooks/useFamily';
import { useFormatter } from '../../../hooks/useFamilyTime';
import { EXPORT_TIMEOUT_MS } from './useRecordExport';

export function ExpenseCsvRow(): ReactElement {
  const { api, services } = useFamilyScope();
  const decimalSeparator = useFormatter().locale.decimalSeparator === ',' ? ',' : '.';
  const share = useAction(async () => {
    const csv = await api.download('downloadExpenseCsv', {
      query: { decimalSeparator },
      transfer: { timeout: EXPORT_TIMEOUT_MS },
    });
    await services.files.shareContent(csv, { name: 'twinporch-expenses.csv', mimeType: 'text/csv' });
  });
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
