import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { ProgressBar } from '../../../components/ProgressBar';

export function ExportProgress({ fraction }: { fraction: number }): ReactElement {
  return (
    <Card aria-live="polite">
      <ListRow
        leading={<IconTile icon="document-text" tone="info" />}
        title="Creating your record"
        detail={fraction > 0 ? `Downloading, ${Math.round(fraction * 100)}%` : 'Putting everything in order…'}
        trailing={<ActivityIndicator aria-hidden />}
      />
      <ProgressBar label="Creating your record" fraction={fraction} />
      <AppText variant="detail" color="textSecondary">
        Keep this screen open until it is ready.
      </AppText>
    </Card>
  );
}
