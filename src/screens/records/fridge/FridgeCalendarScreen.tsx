import { useState, type ReactElement } from 'react';
import { PillGroup } from '../../../components/Pills';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { usePeople } from '../../../hooks/useFamily';
import type { ScreenProps } from '../../../navigation/types';
import { NoChildrenState } from '../../family/NoChildrenState';
import { FridgeMonthCard } from './FridgeMonthCard';

export function FridgeCalendarScreen({ navigation }: ScreenProps<'FridgeCalendar'>): ReactElement {
  const { children } = usePeople();
  const [chosenChildId, setChosenChildId] = useState<string>();
  const child = children.find(({ id }) => id === chosenChildId) ?? children[0];
  return (
    <Screen
      header={
        <ScreenHeader title="Fridge calendar" subtitle="A house on each night" onBack={navigation.goBack}>
          {child && children.length > 1 && (
            <PillGroup
              isOnHeader
              label="Child"
              options={children.map(({ id, name, avatar }) => ({ value: id, label: name, emoji: avatar }))}
              value={child.id}
              onChange={setChosenChildId}
            />
          )}
        </ScreenHeader>
      }
    >
      {child ? <FridgeMonthCard child={child} /> : <NoChildrenState />}
    </Screen>
  );
}
