import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radii, spacing } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';

export function SheetHeader({
  title,
  subtitle,
  onClose,
}: {
  title: string;
  subtitle?: string;
  onClose(): void;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <View style={styles.grabber} />
      <Row>
        <Column gap="none" isFlexible>
          <AppText role="heading" variant="title" maxFontSizeMultiplier={1.3}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="subhead" color="textSecondary" maxFontSizeMultiplier={1.5}>
              {subtitle}
            </AppText>
          ) : null}
        </Column>
        <IconButton icon="close" label="Close" variant="plain" onPress={onClose} />
      </Row>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { paddingLeft: spacing.lg, paddingRight: spacing.sm, paddingVertical: spacing.sm, gap: spacing.sm },
  grabber: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    borderRadius: radii.round,
    backgroundColor: colors.inputBorder,
    opacity: 0.4,
  },
}));
