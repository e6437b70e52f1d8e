import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Child } from '../../../api/types';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Emoji } from '../../../components/Emoji';
import { Column, Row } from '../../../components/Layout';
import { ParentAvatar } from '../../../components/ParentAvatar';
import type { NightCounts } from '../../../domain/custody/countNights';
import { formatNightCount } from '../../../domain/text';
import { usePeople } from '../../../hooks/useFamily';
import { useFormatter } from '../../../hooks/useFamilyTime';
import { radii } from '../../../theme';

export function ChildReportCard({
  child,
  counts,
  dateCount,
}: {
  child: Child;
  counts: NightCounts;
  dateCount: number;
}): ReactElement {
  const people = usePeople();
  const { languageTag } = useFormatter().locale;
  const { byParentId, scheduledCount } = counts;
  const parentIds = new Set([...people.parents.map(({ id }) => id), ...Object.keys(byParentId)]);
  const shares = [...parentIds].map((id) => ({
    parent: people.getParent(id),
    nightCount: byParentId[id] ?? 0,
  }));
  const formatShare = (nightCount: number): string =>
    (nightCount / scheduledCount).toLocaleString(languageTag, { style: 'percent', maximumFractionDigits: 1 });

  return (
    <Card role="group" aria-label={child.name}>
      <Row gap="sm">
        <Emoji symbol={child.avatar} />
        <AppText role="heading" variant="section">
          {child.name}
        </AppText>
      </Row>
      {scheduledCount > 0 && (
        <>
          <View aria-hidden style={styles.bar}>
            {shares.map(({ parent, nightCount }) => (
              <View key={parent.id} style={{ flex: nightCount, backgroundColor: parent.color }} />
            ))}
          </View>
          {shares.map(({ parent, nightCount }) => (
            <Row key={parent.id} gap="sm">
              <ParentAvatar parent={parent} size="small" />
              <Column isFlexible>
                <AppText>
                  {parent.label}: {formatNightCount(nightCount)}
                </AppText>
              </Column>
              <AppText variant="rowTitle">{formatShare(nightCount)}</AppText>
            </Row>
          ))}
        </>
      )}
      {scheduledCount < dateCount && (
        <AppText variant="detail" color="textSecondary">
          No schedule for {formatNightCount(dateCount - scheduledCount)}, which the percentages leave out.
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { height: 12, flexDirection: 'row', gap: 2, borderRadius: radii.round, overflow: 'hidden' },
});
