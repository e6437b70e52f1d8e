import { useNavigation } from '@react-navigation/native';
import { Fragment, useState, type ReactElement, type ReactNode } from 'react';
import type { Child } from '../../api/types';
import { PillGroup } from '../../components/Pills';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { usePeople } from '../../hooks/useFamily';
import { NoChildrenState } from '../family/NoChildrenState';

interface PerChildScreenProps {
  title: string;
  subtitle: string;
  initialChildId?: string;
  renderContent(child: Child): ReactNode;
}

/** A parent's screen about one child at a time, chosen with pills in the header. */
export function PerChildScreen({
  title,
  subtitle,
  initialChildId,
  renderContent,
}: PerChildScreenProps): ReactElement {
  const navigation = useNavigation();
  const { children } = usePeople();
  const [childId, setChildId] = useState(initialChildId);
  const child = children.find(({ id }) => id === childId) ?? children[0];
  const options = children.map(({ id, name, avatar }) => ({ value: id, label: name, emoji: avatar }));
  return (
    <Screen
      header={
        <ScreenHeader title={title} subtitle={subtitle} onBack={navigation.goBack}>
          {child && (
            <PillGroup label="Child" options={options} value={child.id} onChange={setChildId} isOnHeader />
          )}
        </ScreenHeader>
      }
    >
      {child ? <Fragment key={child.id}>{renderContent(child)}</Fragment> : <NoChildrenState />}
    </Screen>
  );
}
