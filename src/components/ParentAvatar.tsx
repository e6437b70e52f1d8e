import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ParentView } from '../domain/people';
import { radii } from '../theme';
import { AppText } from './AppText';

const sizes = {
  small: { diameter: 22, variant: 'marker' },
  medium: { diameter: 32, variant: 'label' },
  large: { diameter: 44, variant: 'section' },
} as const;

export function ParentAvatar({
  parent,
  size = 'large',
}: {
  parent: ParentView;
  size?: keyof typeof sizes;
}): ReactElement {
  const { diameter, variant } = sizes[size];
  return (
    <View
      aria-hidden
      style={[styles.disc, { width: diameter, height: diameter, backgroundColor: parent.color }]}
    >
      <AppText variant={variant} color="onDark" maxFontSizeMultiplier={1}>
        {parent.initial}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: radii.round, alignItems: 'center', justifyContent: 'center' },
});
