import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { Column, Row } from '../../../components/Layout';
import { ParentAvatar } from '../../../components/ParentAvatar';
import {
  describeActivity,
  type ActivityEntry,
  type ActivityValue,
} from '../../../domain/activity/describeActivity';
import { toWallTime } from '../../../domain/familyTime';
import { formatCount } from '../../../domain/text';
import { usePeople } from '../../../hooks/useFamily';
import { useFormatter } from '../../../hooks/useFamilyTime';
import { useProposalText } from '../../../hooks/useProposalText';
import { spacing } from '../../../theme';

function ValueRow({ label, text, previousText }: ActivityValue): ReactElement {
  return (
    <Row gap="none" isWrapping style={styles.top}>
      <AppText variant="detail" color="textSecondary" style={styles.label}>
        {label}
      </AppText>
      <AppText variant="detail" style={styles.value}>
        {previousText ? `${previousText} → ` : ''}
        <AppText variant={previousText ? 'detailStrong' : 'detail'}>{text}</AppText>
      </AppText>
    </Row>
  );
}

/** `repeatCount` is the number of other dates of a repeating event that the same write changed. */
export function ActivityCard({
  entry,
  repeatCount,
}: {
  entry: ActivityEntry;
  repeatCount: number;
}): ReactElement {
  const people = usePeople();
  const formatter = useFormatter();
  const { title, values } = describeActivity(entry, { people, formatter, proposalText: useProposalText() });
  if (repeatCount > 0) values.push({ label: 'Also', text: formatCount(repeatCount, 'other date') });

  return (
    <Card accessible>
      <Row style={styles.top}>
        {entry.actorId ? <ParentAvatar parent={people.getParent(entry.actorId)} /> : <IconTile icon="time" />}
        <Column gap="none" isFlexible>
          <AppText variant="rowTitle">{title}</AppText>
          <AppText variant="detail" color="textSecondary">
            {formatter.formatFamilyTime(toWallTime(entry.createdAt, formatter.zone))}
          </AppText>
        </Column>
      </Row>
      {values.length > 0 && (
        <Column gap="xs">
          {values.map((value) => (
            <ValueRow key={value.label} {...value} />
          ))}
        </Column>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  top: { alignItems: 'flex-start' },
  // A label that outgrows its column, as at a large font scale, moves the value to the next line.
  label: { minWidth: '36%', paddingRight: spacing.sm },
  value: { flexGrow: 1, flexBasis: '60%' },
});
