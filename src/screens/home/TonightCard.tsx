import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { HeroCard } from '../../components/Card';
import { Emoji } from '../../components/Emoji';
import { Headline } from '../../components/Headline';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Touchable } from '../../components/Touchable';
import { createRange, listDates, type CalendarDate } from '../../domain/calendarDate';
import { groupBy } from '../../domain/collections';
import { getCustodyStatus, type CustodyStatus } from '../../domain/custody/custodyStatus';
import { getCustodyOwner } from '../../domain/custody/getCustodyOwner';
import { usePeople, useSchedule } from '../../hooks/useFamily';
import { useFormatter, useNow } from '../../hooks/useFamilyTime';
import { useParentNavigation } from '../../navigation/useParentNavigation';
import { spacing } from '../../theme';
import { WeekStrip } from './WeekStrip';

interface Outlook {
  childIds: string[];
  status: CustodyStatus;
  nights: { date: CalendarDate; parentId: string | null }[];
}

/** Children whose coming week and next handover are the same share one entry. */
function useOutlooks(): Outlook[] {
  const people = usePeople();
  const schedule = useSchedule();
  const now = useNow();
  return useMemo(() => {
    const entries = people.childIds.map((childId) => {
      const status = getCustodyStatus(schedule, childId, now);
      const nights = listDates(createRange(status.nightDate, 7)).map((date) => ({
        date,
        parentId: getCustodyOwner(schedule, childId, date),
      }));
      return { childId, outlook: { status, nights } };
    });
    const groups = groupBy(entries, ({ outlook }) => JSON.stringify(outlook));
    return [...groups.values()].map((group) => ({
      ...group[0].outlook,
      childIds: group.map(({ childId }) => childId),
    }));
  }, [people, schedule, now]);
}

function HandoverLine({
  text,
  location,
  dayCount,
}: {
  text: string;
  location: string;
  dayCount: number;
}): ReactElement {
  return (
    <Row gap="sm">
      <Icon name="swap-horizontal" size={18} color="onDarkHighlight" />
      <Column gap="none" isFlexible>
        <View style={styles.handover}>
          <AppText variant="label" color="onDark">
            {text}
          </AppText>
          {dayCount > 1 && (
            <AppText variant="subhead" color="onDarkSecondary">
              in {dayCount} days
            </AppText>
          )}
        </View>
        {location ? (
          <AppText variant="detail" color="onDarkSecondary">
            {location}
          </AppText>
        ) : null}
      </Column>
    </Row>
  );
}

function OutlookCard({ childIds, status, nights }: Outlook): ReactElement {
  const navigation = useParentNavigation();
  const people = usePeople();
  const formatter = useFormatter();
  const { tonightParentId, currentParentId, nextHandover, sleepCount } = status;
  const getName = (parentId: string): string => people.getParent(parentId).objectLabel;

  const names =
    childIds.length > 3 && childIds.length === people.children.length
      ? 'The children'
      : people.formatChildNames(childIds);
  const title = tonightParentId
    ? `${names} ${childIds.length > 1 ? 'are' : 'is'} with ${getName(tonightParentId)}`
    : `No schedule for ${names.replace(/^The /, 'the ')}`;
  const currentText =
    currentParentId && currentParentId !== tonightParentId ? `Now with ${getName(currentParentId)}` : '';
  const handoverText = nextHandover
    ? `To ${getName(nextHandover.toParentId)} ${formatter.formatOnDate(nextHandover.date)}, ${formatter.formatFamilyTime(nextHandover)}`
    : '';

  return (
    <Touchable
      label={[currentText, `Tonight: ${title}`, handoverText].filter(Boolean).join('. ')}
      onPress={() => navigation.navigate('Day', { date: status.nightDate })}
    >
      <HeroCard>
        <Column gap="xs">
          <Row gap="xs" isWrapping>
            <AppText variant="overline" color="onDarkSecondary">
              Tonight
            </AppText>
            {people.getChildren(childIds).map(({ id, avatar }) => (
              <Emoji key={id} symbol={avatar} size={14} />
            ))}
          </Row>
          <Headline text={title} />
          {currentText ? (
            <AppText variant="subhead" color="onDarkSecondary">
              {currentText}
            </AppText>
          ) : null}
        </Column>
        <WeekStrip nights={nights} />
        {nextHandover && (
          <HandoverLine text={handoverText} location={nextHandover.location} dayCount={sleepCount ?? 0} />
        )}
      </HeroCard>
    </Touchable>
  );
}

export function TonightCards(): ReactElement {
  return (
    <>
      {useOutlooks().map((outlook) => (
        <OutlookCard key={outlook.childIds[0]} {...outlook} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  handover: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
