import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { getTimeZoneLabel } from '../../components/form/TimeZoneRow';
import { Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { ParentAvatar } from '../../components/ParentAvatar';
import { useFamily, useFamilyScope, useIsWaiting, usePeople } from '../../hooks/useFamily';
import { changeTimezone } from '../../store/settingsMutations';
import { spacing } from '../../theme';

export function TimezoneProposalCard(): ReactElement | null {
  const { engine } = useFamilyScope();
  const people = usePeople();
  const family = useFamily();
  const isWaiting = useIsWaiting(family.id);
  const { proposedTimezone, timezoneProposedBy } = family;
  if (!proposedTimezone || !timezoneProposedBy) return null;

  const proposer = people.getParent(timezoneProposedBy);
  const zoneName = getTimeZoneLabel(proposedTimezone);
  const answer = (command: 'accept' | 'decline'): void =>
    void changeTimezone(engine, family, command, proposedTimezone);
  return (
    <Card style={styles.card}>
      <ListRow
        recordId={family.id}
        leading={<ParentAvatar parent={proposer} />}
        title={`${proposer.label} ${proposer.isMe ? 'propose' : 'proposes'} ${zoneName} time`}
        detail={`Dates and handover times would follow ${zoneName} instead of ${getTimeZoneLabel(family.timezone)}.`}
      />
      {!isWaiting && (
        <Row isWrapping>
          <Button
            title={proposer.isMe ? 'Withdraw' : 'Decline'}
            label={`${proposer.isMe ? 'Withdraw' : 'Decline'} the time zone`}
            variant="secondary"
            isCompact
            isFlexible
            onPress={() => answer('decline')}
          />
          {!proposer.isMe && (
            <Button
              title="Accept"
              label="Accept the time zone"
              isCompact
              isFlexible
              onPress={() => answer('accept')}
            />
          )}
        </Row>
      )}
    </Card>
  );
}

// The row brings its own vertical padding.
const styles = StyleSheet.create({ card: { paddingTop: spacing.xs, gap: 0 } });
