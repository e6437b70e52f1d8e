import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { usePeople } from '../../hooks/useFamily';
import { useParentNavigation } from '../../navigation/useParentNavigation';

export function UnnamedCoParentNotice(): ReactElement | null {
  const navigation = useParentNavigation();
  const { coParent, isCoParentUnnamed } = usePeople();
  if (!isCoParentUnnamed) return null;
  return (
    <Notice tone="info" text={`The children will read “${coParent.nameForChildren}’s house”.`}>
      <Button
        title="Use their own word"
        variant="card"
        isCompact
        onPress={() => navigation.navigate('CoParentName')}
      />
    </Notice>
  );
}
