import type { ReactElement } from 'react';
import { createThemedStyles, radii, touchTarget } from '../theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const iconColors = { header: 'onDark', tinted: 'primary', plain: 'textSecondary' } as const;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  variant?: keyof typeof iconColors;
  isDisabled?: boolean;
  hitSlop?: number;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'header',
  isDisabled,
  hitSlop,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={isDisabled}
      hitSlop={hitSlop}
      style={[styles.button, variant !== 'plain' && styles[variant]]}
    >
      <Icon name={icon} size={22} color={iconColors[variant]} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: touchTarget.parent,
    height: touchTarget.parent,
    borderRadius: radii.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  header: { backgroundColor: colors.glass },
  tinted: { backgroundColor: colors.selected },
}));
