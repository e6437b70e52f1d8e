import { useState, type ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { Column, Row } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { ParentAvatar } from '../../../components/ParentAvatar';
import { SyncBadge } from '../../../components/SyncBadge';
import type { Settlement } from '../../../domain/expenses/types';
import { formatCount } from '../../../domain/text';
import { useFamilyScope, useIsWaiting, usePeople } from '../../../hooks/useFamily';
import { useFormatter } from '../../../hooks/useFamilyTime';
import { markNotReceived } from '../../../store/expenseMutations';
import { createThemedStyles, spacing } from '../../../theme';
import { useFormatMoney } from '../useFormatMoney';

export function SettlementCard({ settlement }: { settlement: Settlement }): ReactElement {
  const styles = useStyles();
  const { engine } = useFamilyScope();
  const people = usePeople();
  const formatter = useFormatter();
  const [isConfirming, setIsConfirming] = useState(false);
  const { id, amountMinor, currency, expenseCount, settledBy, createdAt, notReceivedAt } = settlement;
  const [creditor, debtor] = [people.getParent(settlement.creditorId), people.getParent(settlement.debtorId)];
  const amountText = useFormatMoney()(amountMinor, currency);
  const expensesText = formatCount(expenseCount, 'expense');
  const canReopen = !useIsWaiting(id) && creditor.isMe && notReceivedAt === null && amountMinor > 0;

  return (
    <Card>
      <Row>
        <ParentAvatar parent={debtor} />
        <Column gap="xs" isFlexible>
          <AppText variant="rowTitle">
            {amountMinor > 0
              ? `${debtor.label} paid ${creditor.objectLabel} ${amountText}`
              : 'Nothing was owed'}
          </AppText>
          <AppText variant="detail" color="textSecondary">
            {`${expensesText} · marked by ${people.getParent(settledBy).objectLabel}\n${formatter.formatInstant(createdAt)}`}
          </AppText>
          <SyncBadge recordId={id} />
        </Column>
      </Row>
      {notReceivedAt !== null && (
        <Notice
          tone="warning"
          text={`${creditor.label} marked this as not received.\n${formatter.formatInstant(notReceivedAt)}`}
        />
      )}
      {canReopen && (
        <Row gap="sm" isWrapping style={styles.question}>
          <AppText variant="subhead" color="textSecondary">
            Didn’t get it?
          </AppText>
          <Button title="Not received" variant="secondary" isCompact onPress={() => setIsConfirming(true)} />
        </Row>
      )}
      <ConfirmSheet
        isVisible={isConfirming}
        title="Payment not received?"
        message={`This reopens ${expensesText}, puts ${amountText} back on the balance and tells ${debtor.displayName}.`}
        confirmTitle="Mark as not received"
        onConfirm={() => markNotReceived(engine, settlement)}
        onClose={() => setIsConfirming(false)}
      />
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  question: {
    justifyContent: 'space-between',
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));
