import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';

/** Text with an amount or a badge at its end. A `figure` that would crowd the text, as at a large font scale, wraps below it. */
export function FigureRow({ figure, children }: { figure: ReactNode; children: ReactNode }): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.text}>{children}</View>
      {figure}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  text: { flexGrow: 1, flexBasis: '60%' },
});
