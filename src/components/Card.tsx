import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { createThemedStyles, radii, spacing } from '../theme';

export function Card({ style, ...props }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View {...props} style={[styles.card, styles.padded, style]} />;
}

/** A card of rows with a divider between each two. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.card, styles.group]}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={(row as ReactElement).key}>
          {index > 0 && <View style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

/** The translucent card on a header. */
export function HeroCard({ style, ...props }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View {...props} style={[styles.hero, styles.padded, style]} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: { backgroundColor: colors.card, borderRadius: radii.card, boxShadow: colors.shadow },
  padded: { padding: spacing.lg, gap: spacing.md },
  group: { paddingHorizontal: spacing.lg },
  divider: { height: 1, backgroundColor: colors.divider },
  hero: {
    backgroundColor: colors.glass,
    borderColor: colors.glassBorder,
    borderWidth: 1,
    borderRadius: radii.hero,
  },
}));
