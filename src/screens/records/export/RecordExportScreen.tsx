import { useState, type ReactElement } from 'react';
import { RowGroup } from '../../../components/Card';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { SectionHeader } from '../../../components/SectionHeader';
import { useFormatter } from '../../../hooks/useFamilyTime';
import type { ScreenProps } from '../../../navigation/types';
import { DownloadDataRow } from '../../settings/DownloadDataRow';
import { ExpenseCsvRow } from './ExpenseCsvRow';
import { ExportForm, getPastRange } from './ExportForm';
import { ExportProgress } from './ExportProgress';
import { ExportResult } from './ExportResult';
import { sectionOptions } from './SectionRows';
import { useRecordExport, type ExportRequest } from './useRecordExport';

export function RecordExportScreen({ navigation }: ScreenProps<'RecordExport'>): ReactElement {
  const { today } = useFormatter();
  const [request, setRequest] = useState<ExportRequest>({
    ...getPastRange(today, 12),
    sections: sectionOptions.map(({ value }) => value),
  });
  const { record, fraction, isBusy, errorText, run, reset } = useRecordExport();

  function renderStep(): ReactElement {
    if (record) return <ExportResult record={record} onReset={reset} />;
    if (isBusy) return <ExportProgress fraction={fraction} />;
    return (
      <>
        <ExportForm
          request={request}
          errorText={errorText}
          onChange={setRequest}
          onSubmit={() => void run(request)}
        />
        <SectionHeader title="Other formats" />
        <RowGroup>
          <ExpenseCsvRow />
          <DownloadDataRow />
        </RowGroup>
      </>
    );
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title="Export records"
          subtitle="For a solicitor or your own files"
          onBack={navigation.goBack}
        />
      }
    >
      {renderStep()}
    </Screen>
  );
}
