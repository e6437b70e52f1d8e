import { useState, type ReactElement } from 'react';
import type { Child } from '../../../api/types';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Emoji } from '../../../components/Emoji';
import { Column } from '../../../components/Layout';
import { TileGrid } from '../../../components/Tile';
import { Touchable } from '../../../components/Touchable';
import { useChildMode } from '../../../hooks/useChildMode';
import { createThemedStyles, radii, spacing } from '../../../theme';
import { ChildTarget } from '../ChildTarget';
import { GuardedPinPad } from './GuardedPinPad';

/** Picks one of `choices`, and enters child mode with that child's PIN. */
export function ChildChooser({ choices }: { choices: Child[] }): ReactElement {
  const styles = useStyles();
  const childMode = useChildMode();
  const [childId, setChildId] = useState<string>();
  const child = choices.length === 1 ? choices[0] : choices.find(({ id }) => id === childId);

  if (child) {
    return (
      <Column gap="sm" style={styles.pinStep}>
        <Emoji symbol={child.avatar} size={48} />
        <GuardedPinPad
          kind="child"
          prompt={`${child.name}’s PIN`}
          onSubmit={(pin) => childMode.enter(child, pin)}
        />
        {choices.length > 1 && (
          <ChildTarget>
            <Button
              title="Choose someone else"
              variant="text"
              isFlexible
              onPress={() => setChildId(undefined)}
            />
          </ChildTarget>
        )}
      </Column>
    );
  }
  return (
    <TileGrid>
      {choices.map(({ id, name, avatar }) => (
        <Touchable key={id} label={name} onPress={() => setChildId(id)} style={styles.choice}>
          <Emoji symbol={avatar} size={64} />
          <AppText variant="heading" isCentered>
            {name}
          </AppText>
        </Touchable>
      ))}
    </TileGrid>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pinStep: { alignItems: 'center' },
  choice: {
    flexGrow: 1,
    flexBasis: '40%',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xxl,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.childCard,
    backgroundColor: colors.card,
    boxShadow: colors.shadow,
  },
}));
