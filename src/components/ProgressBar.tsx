import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, useColors } from '../theme';

interface ProgressBarProps {
  label: string;
  /** 0 to 1. */
  fraction: number;
  color?: string;
  trackColor?: string;
}

export function ProgressBar({ label, fraction, color, trackColor }: ProgressBarProps): ReactElement {
  const colors = useColors();
  const percentage = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.track, { backgroundColor: trackColor ?? colors.divider }]}
    >
      <View style={[styles.fill, { width: `${percentage}%`, backgroundColor: color ?? colors.accent }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: radii.round, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radii.round },
});
