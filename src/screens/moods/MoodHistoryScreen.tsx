import type { ReactElement } from 'react';
import type { Child } from '../../api/types';
import { AppText } from '../../components/AppText';
import { RowGroup } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { addDays, isInRange } from '../../domain/calendarDate';
import { getMoodFace } from '../../domain/child/moods';
import { sortBy } from '../../domain/collections';
import { useRecords } from '../../hooks/useFamily';
import { useFormatter } from '../../hooks/useFamilyTime';
import type { ScreenProps } from '../../navigation/types';
import { useParentNavigation } from '../../navigation/useParentNavigation';
import { PerChildScreen } from '../child/PerChildScreen';
import { MoodGrid } from './MoodGrid';

const HISTORY_DAY_COUNT = 30;

function ChildMoods({ child }: { child: Child }): ReactElement {
  const navigation = useParentNavigation();
  const formatter = useFormatter();
  const range = { from: addDays(formatter.today, 1 - HISTORY_DAY_COUNT), to: formatter.today };
  const checkins = useRecords('moods').filter(
    ({ childId, date }) => childId === child.id && isInRange(date, range),
  );
  const checkinsWithNote = sortBy(checkins, ({ date }) => date, 'desc').filter(({ note }) => note);

  if (checkins.length === 0) {
    return (
      <EmptyState
        icon="happy-outline"
        text={`No check-ins yet — ${child.name} can pick a face in child mode`}
        action={{ title: 'Open child mode', onPress: () => navigation.navigate('EnterChildMode') }}
      />
    );
  }
  return (
    <>
      <MoodGrid range={range} checkins={checkins} />
      {checkinsWithNote.length > 0 && (
        <>
          <SectionHeader title={`In ${child.name}’s words`} />
          <RowGroup>
            {checkinsWithNote.map(({ id, date, mood, note }) => (
              <ListRow
                key={id}
                recordId={id}
                leading={<IconTile emoji={getMoodFace(mood).emoji} tone="warning" />}
                title={note}
                detail={`${formatter.formatRelativeDate(date)} · ${getMoodFace(mood).name}`}
              />
            ))}
          </RowGroup>
        </>
      )}
      <AppText variant="detail" color="textSecondary" isCentered>
        A face is one moment in a day, and a way to start a conversation. {child.name} knows that both parents
        can see it.
      </AppText>
    </>
  );
}

export function MoodHistoryScreen({ route }: ScreenProps<'MoodHistory'>): ReactElement {
  return (
    <PerChildScreen
      title="Mood history"
      subtitle={`The last ${HISTORY_DAY_COUNT} days`}
      initialChildId={route.params?.childId}
      renderContent={(child) => <ChildMoods child={child} />}
    />
  );
}
