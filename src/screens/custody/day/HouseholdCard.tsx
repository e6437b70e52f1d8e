import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { RowGroup } from '../../../components/Card';
import { Headline } from '../../../components/Headline';
import { House } from '../../../components/House';
import { IconTile } from '../../../components/IconTile';
import { Column } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import type { CalendarDate } from '../../../domain/calendarDate';
import { groupBy } from '../../../domain/collections';
import { getNightDate, type Household } from '../../../domain/custody/custodyStatus';
import { getProposalId } from '../../../domain/custody/proposals';
import { resolveNight } from '../../../domain/custody/resolveNight';
import type { Night } from '../../../domain/custody/types';
import { toWallTime } from '../../../domain/familyTime';
import { capitalize } from '../../../domain/text';
import { usePeople, useSchedule } from '../../../hooks/useFamily';
import { useFormatter, useNow } from '../../../hooks/useFamilyTime';
import { useProposalText } from '../../../hooks/useProposalText';
import { useParentNavigation } from '../../../navigation/useParentNavigation';
import { createThemedStyles, radii, spacing, useIsLargeText } from '../../../theme';

const sourceIcons = { patterns: 'repeat', overrides: 'swap-horizontal', holidayRules: 'gift' } as const;

/** Names the record that decides the night, and when it was agreed. */
function ReasonRow({ night, childNames }: { night: Night; childNames?: string }): ReactElement {
  const navigation = useParentNavigation();
  const people = usePeople();
  const formatter = useFormatter();
  const proposalText = useProposalText();
  const { decidedAt, decidedBy, proposedBy = '' } = night.record;
  const decisionDate = formatter.formatDate(toWallTime(decidedAt as string, formatter.zone).date, 'withYear');
  const agreement =
    decidedBy === proposedBy
      ? `Set by ${people.getParent(proposedBy).objectLabel} on ${decisionDate}`
      : `Agreed on ${decisionDate}`;
  return (
    <ListRow
      leading={<IconTile icon={sourceIcons[night.kind]} />}
      title={
        night.kind === 'patterns'
          ? proposalText.getName({ kind: night.kind, records: [night.record] })
          : capitalize(proposalText.describeSource(night))
      }
      detail={childNames ? `${childNames} · ${agreement}` : agreement}
      onPress={() => navigation.navigate('Proposal', { proposalId: getProposalId(night.record) })}
    />
  );
}

export function HouseholdCard({
  date,
  household: { parentId, childIds },
}: {
  date: CalendarDate;
  household: Household;
}): ReactElement {
  const styles = useStyles();
  const people = usePeople();
  const schedule = useSchedule();
  const isLargeText = useIsLargeText();
  const nightDate = getNightDate(useNow());
  const names = people.formatChildNames(childIds);
  if (!parentId) {
    return (
      <RowGroup>
        <ListRow
          leading={<IconTile icon="help" />}
          title="No schedule"
          detail={`No pattern covers this night for ${names}.`}
        />
      </RowGroup>
    );
  }

  const parent = people.getParent(parentId);
  const nights = childIds.map((childId) => ({
    childId,
    night: resolveNight(schedule, childId, date) as Night,
  }));
  const reasons = [...groupBy(nights, ({ night }) => night.record.id).values()];
  return (
    <Column gap="sm">
      <View style={[styles.banner, { backgroundColor: parent.color }]}>
        <Column gap="xs" isFlexible style={styles.text}>
          <AppText variant="overline" color="onDark">
            {date === nightDate ? 'Tonight' : 'Overnight'}
          </AppText>
          <Headline text={`${names} ${childIds.length > 1 ? 'are' : 'is'} with ${parent.objectLabel}`} />
        </Column>
        {!isLargeText && <House size={84} color={parent.color} isOnColor />}
      </View>
      <RowGroup>
        {reasons.map((group) => (
          <ReasonRow
            key={group[0].childId}
            night={group[0].night}
            childNames={
              reasons.length > 1 ? people.formatChildNames(group.map(({ childId }) => childId)) : undefined
            }
          />
        ))}
      </RowGroup>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
    borderRadius: radii.card,
    boxShadow: colors.shadow,
  },
  text: { alignSelf: 'center', paddingBottom: spacing.lg },
}));
