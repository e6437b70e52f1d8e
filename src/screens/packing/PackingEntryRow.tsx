import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { CheckRow } from '../../components/CheckRow';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Layout';
import type { PackingEntry } from '../../domain/child/packingLists';
import { useFamilyScope } from '../../hooks/useFamily';
import { useParentNavigation } from '../../navigation/useParentNavigation';
import { setItemPacked } from '../../store/childMode/packingMutations';

export function PackingEntryRow({ entry }: { entry: PackingEntry }): ReactElement {
  const navigation = useParentNavigation();
  const { engine } = useFamilyScope();
  const { item, isPacked, isReturn } = entry;
  return (
    <Row gap="xs">
      <Column isFlexible>
        <CheckRow
          text={item.text}
          recordId={item.id}
          isChecked={isPacked}
          onChange={(packed) => setItemPacked(engine, entry, packed)}
        >
          {item.mustComeBack && (
            <AppText variant="detail" color="violet">
              {isReturn ? 'Going back' : 'Must come back'}
            </AppText>
          )}
        </CheckRow>
      </Column>
      <IconButton
        icon="create-outline"
        variant="plain"
        label={`Edit ${item.text}`}
        onPress={() => navigation.navigate('PackingItem', { itemId: item.id })}
      />
    </Row>
  );
}
