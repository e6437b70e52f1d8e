import type { ImageSource } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { createThemedStyles, radii } from '../../theme';
import { PhotoImage } from './PhotoImage';

/** A rounded square. Without `size` it is as wide as its parent. */
export function Thumbnail({ source, size }: { source: ImageSource; size?: number }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.frame, { width: size ?? '100%' }]}>
      <PhotoImage source={source} contentFit="cover" fallback={<Icon name="image-outline" size={24} />} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    aspectRatio: 1,
    borderRadius: radii.control,
    overflow: 'hidden',
    backgroundColor: colors.selected,
  },
}));
