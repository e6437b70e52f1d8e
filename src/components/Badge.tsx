import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, useColors, type ToneName } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export function Badge({ text, tone, icon }: { text: string; tone: ToneName; icon?: IconName }): ReactElement {
  return (
    <View style={[styles.badge, { backgroundColor: useColors().tones[tone].surface }]}>
      {icon && <Icon name={icon} size={12} color={tone} />}
      <AppText variant="captionStrong" color={tone}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.round,
  },
});
