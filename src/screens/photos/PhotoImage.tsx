import { Image, type ImageSource } from 'expo-image';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSyncState } from '../../hooks/useFamily';

interface PhotoImageProps {
  source: ImageSource;
  contentFit: 'cover' | 'contain';
  /** Shown until the image has loaded. */
  placeholder?: ReactNode;
  /** Shown in place of an image that cannot be loaded. */
  fallback: ReactNode;
}

/** Fills its parent. An image that failed is requested again when the connection or the family's revision changes. */
export function PhotoImage({ source, contentFit, placeholder, fallback }: PhotoImageProps): ReactElement {
  const [isLoaded, setIsLoaded] = useState(false);
  const [failedSyncKey, setFailedSyncKey] = useState<string>();
  const syncKey = useSyncState(({ isOnline, cursor }) => `${isOnline}:${cursor?.revision}`);
  if (failedSyncKey === syncKey) return <View style={styles.frame}>{fallback}</View>;
  return (
    <View style={styles.frame}>
      {!isLoaded && placeholder}
      <Image
        source={source}
        contentFit={contentFit}
        cachePolicy="memory-disk"
        allowDownscaling={contentFit === 'cover'}
        accessibilityLabel=""
        onLoad={() => setIsLoaded(true)}
        onError={() => setFailedSyncKey(syncKey)}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
