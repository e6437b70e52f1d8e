import type { ReactElement } from 'react';
import { Icon, type IconName } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { createThemedStyles, radii, touchTarget } from '../../../theme';

interface ViewerButtonProps {
  icon: IconName;
  label: string;
  isDisabled?: boolean;
  onPress(): void;
}

/** Children use the viewer too, so its buttons have their touch target. */
export function ViewerButton({ icon, label, isDisabled, onPress }: ViewerButtonProps): ReactElement {
  return (
    <Touchable label={label} disabled={isDisabled} onPress={() => onPress()} style={useStyles().button}>
      <Icon name={icon} size={24} color="onDark" />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: touchTarget.child,
    height: touchTarget.child,
    borderRadius: radii.round,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.glass,
  },
}));
