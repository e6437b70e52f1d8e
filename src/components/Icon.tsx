import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons';
import type { ReactElement } from 'react';
import { useColors } from '../theme';
import { getForegroundColor, type ForegroundColor } from './AppText';

export type IconName = IoniconsIconName;

/** Decorative: the control around it carries the accessibility label. */
export function Icon({
  name,
  size = 20,
  color = 'textSecondary',
}: {
  name: IconName;
  size?: number;
  color?: ForegroundColor;
}): ReactElement {
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={getForegroundColor(useColors(), color)}
      style={{ minWidth: size }}
    />
  );
}
