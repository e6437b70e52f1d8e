import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { useBottomInset } from '../../../hooks/useBottomInset';
import { spacing } from '../../../theme';

/** It floats above the tab bar, so nothing moves when it appears. */
export function TodayButton({ onPress }: { onPress(): void }): ReactElement {
  return (
    <View style={[styles.container, { bottom: useBottomInset() + spacing.sm }]}>
      <Button title="Today" label="Back to today" variant="accent" isCompact onPress={onPress} />
    </View>
  );
}

const styles = StyleSheet.create({ container: { position: 'absolute', alignSelf: 'center' } });
