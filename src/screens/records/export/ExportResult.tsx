import type { ReactElement } from 'react';
import { Linking, StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card, RowGroup } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { capitalize, joinNames } from '../../../domain/text';
import { useAction } from '../../../hooks/useAction';
import { useFamilyScope } from '../../../hooks/useFamily';
import { useFormatter } from '../../../hooks/useFamilyTime';
import { spacing } from '../../../theme';
import type { ExportedRecord } from './useRecordExport';

export function ExportResult({ record, onReset }: { record: ExportedRecord; onReset(): void }): ReactElement {
  const { api, services } = useFamilyScope();
  const { html, request } = record;
  const formatter = useFormatter();
  const period = [request.from, request.to]
    .map((date) => formatter.formatDate(date, 'withYear'))
    .join(' to ');
  const name = `twinporch-record-${request.from}-to-${request.to}`;
  const shareOriginal = useAction(() =>
    services.files.shareContent(html, { name: `${name}.html`, mimeType: 'text/html' }),
  );
  const sharePdf = useAction(() => services.files.sharePdf(html, `${name}-copy.pdf`));

  return (
    <>
      <Card aria-live="polite" style={styles.card}>
        <ListRow
          leading={<IconTile icon="checkmark-circle" tone="success" />}
          title="Your record is ready"
          detail={`${capitalize(joinNames(request.sections))}\n${period}`}
        />
        <AppText variant="subhead" color="textSecondary">
          Send the original to anyone who needs to verify it. A PDF copy is easier to print, but can’t be
          verified.
        </AppText>
        <Notice text={shareOriginal.errorText ?? sharePdf.errorText} />
        <Button
          title="Share the original"
          icon="share-outline"
          isBusy={shareOriginal.isBusy}
          onPress={shareOriginal.run}
        />
        <Button
          title="Share a PDF copy"
          variant="secondary"
          isBusy={sharePdf.isBusy}
          onPress={sharePdf.run}
        />
      </Card>
      <RowGroup>
        <ListRow
          leading={<IconTile icon="shield-checkmark" tone="teal" />}
          title="Verification page"
          detail="Anyone can check there that the original is unaltered"
          onPress={() => void Linking.openURL(api.getSource('showVerificationPage').uri)}
        />
      </RowGroup>
      <Button title="Create another record" variant="text" onPress={onReset} />
    </>
  );
}

// The first row brings its own padding.
const styles = StyleSheet.create({ card: { paddingTop: spacing.xs } });
