import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radii, spacing } from '../theme';
import { Card } from './Card';
import { Column, Row } from './Layout';

/** Stands in for a list of rows while it loads. */
export function SkeletonRows({ rowCount = 3 }: { rowCount?: number }): ReactElement {
  const styles = useStyles();
  return (
    <Column accessible role="progressbar" aria-label="Loading">
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index}>
          <Row>
            <View style={[styles.block, styles.picture]} />
            <Column gap="sm" isFlexible>
              <View style={[styles.block, styles.title]} />
              <View style={[styles.block, styles.detail]} />
            </Column>
          </Row>
        </Card>
      ))}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  block: { backgroundColor: colors.selected, borderRadius: radii.small },
  picture: { width: 44, height: 44, borderRadius: radii.control },
  title: { width: '55%', height: spacing.lg },
  detail: { width: '80%', height: spacing.md },
}));
