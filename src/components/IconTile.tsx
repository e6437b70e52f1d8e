import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, useColors, type ToneName } from '../theme';
import { Emoji } from './Emoji';
import { Icon, type IconName } from './Icon';

type IconTileProps = { tone?: ToneName } & ({ icon: IconName } | { emoji: string });

/** The tinted square at the start of a row. */
export function IconTile({ tone = 'neutral', ...picture }: IconTileProps): ReactElement {
  return (
    <View style={[styles.tile, { backgroundColor: useColors().tones[tone].surface }]}>
      {'icon' in picture ? <Icon name={picture.icon} color={tone} /> : <Emoji symbol={picture.emoji} />}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 44,
    height: 44,
    borderRadius: radii.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
