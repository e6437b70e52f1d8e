import type { ImageSource } from 'expo-image';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Column } from '../../../components/Layout';
import { spacing, useColors } from '../../../theme';
import { PhotoImage } from '../PhotoImage';

/** An image fitted into the viewer. */
export function FullImage({
  source,
  failureText,
}: {
  source: ImageSource;
  failureText: string;
}): ReactElement {
  const colors = useColors();
  return (
    <PhotoImage
      source={source}
      contentFit="contain"
      placeholder={<ActivityIndicator aria-hidden color={colors.onDarkSecondary} />}
      fallback={
        <Column style={styles.failure}>
          <Icon name="cloud-offline-outline" size={40} color="onDarkSecondary" />
          <AppText color="onDarkSecondary" isCentered>
            {failureText}
          </AppText>
        </Column>
      }
    />
  );
}

const styles = StyleSheet.create({ failure: { alignItems: 'center', padding: spacing.xxxl } });
