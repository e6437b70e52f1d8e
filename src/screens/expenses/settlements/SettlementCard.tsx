import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { Column, Row } from '../../../components/Layout';
import { ParentAvatar } from '../../../components/ParentAvatar';
import { SyncBadge } from '../../../components/SyncBadge';
import type { Settlement } from '../../../domain/expenses/types';
import { formatCount } from '../../../domain/text';
import { useFamilyScope, useIsWaiting, usePeople } from '../../../hooks/useFamily';
import { useFormatter } from '../../../hooks/useFamilyTime';
import { markNotReceived } from '../../../store/expenseMutations';
import { useFormatMoney } from '../useFormatMoney';

export function SettlementCard({ settlement }: { settlement: Settlement }): ReactElement {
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
        <Column gap="none" isFlexible>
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
      <Row isWrapping style={styles.status}>
        {notReceivedAt === null ? (
          <Badge text="Settled" tone="success" icon="checkmark-circle" />
        ) : (
          <Badge
            text={`Not received · ${formatter.formatInstant(notReceivedAt)}`}
            tone="danger"
            icon="alert-circle"
          />
        )}
        {canReopen && (
          <Button
            title="Not received"
            icon="flag-outline"
            variant="secondary"
            isCompact
            onPress={() => setIsConfirming(true)}
          />
        )}
      </Row>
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

const styles = StyleSheet.create({ status: { justifyContent: 'space-between' } });
