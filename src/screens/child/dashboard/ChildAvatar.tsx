import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { BottomSheet } from '../../../components/BottomSheet';
import { Emoji } from '../../../components/Emoji';
import { Touchable } from '../../../components/Touchable';
import { usePeople } from '../../../hooks/useFamily';
import { createThemedStyles, radii, touchTarget } from '../../../theme';
import { useChildViewer } from '../childContext';
import { ChildChooser } from '../mode/ChildChooser';

/** On a shared device it lets a sibling take over with their own PIN. A child's own device knows no siblings. */
export function ChildAvatar(): ReactElement {
  const styles = useStyles();
  const { child } = useChildViewer();
  const siblings = usePeople().children.filter(({ id }) => id !== child.id);
  const [isOpen, setIsOpen] = useState(false);
  const picture = <Emoji symbol={child.avatar} size={34} />;
  if (siblings.length === 0) return <View style={styles.disc}>{picture}</View>;
  return (
    <>
      <Touchable label="Switch child" onPress={() => setIsOpen(true)} style={styles.disc}>
        {picture}
      </Touchable>
      <BottomSheet isVisible={isOpen} title="Whose turn is it?" onClose={() => setIsOpen(false)}>
        <ChildChooser choices={siblings} />
      </BottomSheet>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  disc: {
    width: touchTarget.child,
    height: touchTarget.child,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.card,
  },
}));
