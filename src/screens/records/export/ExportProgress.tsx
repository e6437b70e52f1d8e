import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { ProgressBar } from '../../../components/ProgressBar';
import { spacing, useColors } from '../../../theme';

const TITLE = 'Creating your record';

/** A spinner until the download reports a `fraction`, and then a bar. */
export function ExportProgress({ fraction }: { fraction: number }): ReactElement {
  const colors = useColors();
  return (
    <Card aria-live="polite" style={styles.card}>
      {fraction > 0 ? (
        <ProgressBar label={TITLE} fraction={fraction} />
      ) : (
        <ActivityIndicator aria-label={TITLE} size="large" color={colors.primary} />
      )}
      <AppText variant="section" isCentered>
        {TITLE}
      </AppText>
      <AppText variant="subhead" color="textSecondary" isCentered>
        A long period can take a minute. Keep this screen open until it is ready.
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: spacing.xxxl } });
