import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { RowGroup } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Column } from '../../components/Layout';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import {
  describePackingProgress,
  findPreviousItems,
  getPackingList,
  type PackingList,
} from '../../domain/child/packingLists';
import { getHandover } from '../../domain/custody/handovers';
import { usePackingLists } from '../../hooks/useChildActivities';
import { usePeople, useSchedule } from '../../hooks/useFamily';
import { useFormatter } from '../../hooks/useFamilyTime';
import type { ScreenProps } from '../../navigation/types';
import { useColors } from '../../theme';
import { AddItemField } from './AddItemField';
import { PackingEntryRow } from './PackingEntryRow';
import { PackingTemplates } from './PackingTemplates';

function ListProgress({ list: { entries, toParentId } }: { list: PackingList }): ReactElement {
  const colors = useColors();
  const { objectLabel } = usePeople().getParent(toParentId);
  return (
    <Column gap="sm">
      <AppText variant="label" color="onDark">
        To {objectLabel} · {describePackingProgress(entries)}
      </AppText>
      <ProgressBar
        label="Packed"
        fraction={entries.filter(({ isPacked }) => isPacked).length / Math.max(1, entries.length)}
        trackColor={colors.glassBorder}
      />
    </Column>
  );
}

export function PackingListScreen({ navigation, route }: ScreenProps<'PackingList'>): ReactElement {
  const { childId, date } = route.params;
  const [child] = usePeople().getChildren([childId]);
  const lists = usePackingLists(childId);
  const transition = getHandover(useSchedule(), childId, date) ?? lists.get(date);
  const list = child && transition && getPackingList(lists, childId, transition);

  return (
    <Screen
      header={
        <ScreenHeader
          overline={useFormatter().formatDate(date)}
          title={child ? `${child.name}’s bag` : 'Packing list'}
          onBack={navigation.goBack}
        >
          {list && <ListProgress list={list} />}
        </ScreenHeader>
      }
    >
      {list ? (
        <>
          {list.entries.length > 0 && (
            <RowGroup>
              {list.entries.map((entry) => (
                <PackingEntryRow key={entry.item.id} entry={entry} />
              ))}
            </RowGroup>
          )}
          <AddItemField list={list} />
          <PackingTemplates list={list} previousItems={findPreviousItems(lists, list)} />
        </>
      ) : (
        <EmptyState
          icon="swap-horizontal"
          text="There is no longer a handover on this day. Any items have moved to the nearest one."
          action={{ title: 'See packing lists', onPress: () => navigation.popTo('Packing') }}
        />
      )}
    </Screen>
  );
}
