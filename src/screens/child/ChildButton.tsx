import type { ReactElement } from 'react';
import { Icon, type IconName } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { createThemedStyles, radii, touchTarget } from '../../theme';

export interface ChildButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  /** What it stands on: the page, a card, or a parent's colour. */
  surface?: 'page' | 'card' | 'color';
}

/** An icon button with a child-sized touch target. */
export function ChildButton({ icon, label, onPress, surface = 'page' }: ChildButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable label={label} onPress={() => onPress()} style={[styles.button, styles[surface]]}>
      <Icon name={icon} size={26} color={surface === 'color' ? 'onDark' : 'textSecondary'} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: touchTarget.child,
    height: touchTarget.child,
    alignItems: 'center',
    justifyContent: 'center',
  },
  page: { borderRadius: radii.card, backgroundColor: colors.card },
  // Reaches into the card's padding, so that the touch target does not make the title row taller.
  card: { margin: -10 },
  color: { borderRadius: radii.round, backgroundColor: colors.glassBorder },
}));
