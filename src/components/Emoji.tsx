import type { ReactElement } from 'react';
import { Text } from 'react-native';

/** An emoji used as a picture: it has a fixed size and is hidden from screen readers. */
export function Emoji({ symbol, size = 24 }: { symbol: string; size?: number }): ReactElement {
  return (
    <Text aria-hidden allowFontScaling={false} style={{ fontSize: size, lineHeight: size * 1.25 }}>
      {symbol}
    </Text>
  );
}
