import type { ReactElement } from 'react';
import { SectionList, StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { Column, Row } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { getSignedShare } from '../../../domain/expenses/balances';
import { describeBalance } from '../../../domain/expenses/expenseText';
import { usePeople, useSyncState } from '../../../hooks/useFamily';
import { spacing } from '../../../theme';
import { useFormatMoney } from '../useFormatMoney';
import { useSettlement } from './useSettlement';

function Line({
  text,
  amountText,
  isTotal,
}: {
  text: string;
  amountText: string;
  isTotal?: boolean;
}): ReactElement {
  return (
    <Row
      accessible
      role="group"
      aria-label={`${text}, ${amountText}`}
      style={isTotal ? styles.total : styles.line}
    >
      <Column isFlexible>
        <AppText variant={isTotal ? 'section' : 'body'} color={isTotal ? 'text' : 'textSecondary'}>
          {text}
        </AppText>
      </Column>
      <AppText variant={isTotal ? 'title' : 'body'}>{amountText}</AppText>
    </Row>
  );
}

function SettlementReview({ onClose }: { onClose(): void }): ReactElement {
  const people = usePeople();
  const formatMoney = useFormatMoney();
  const isOnline = useSyncState((state) => state.isOnline);
  const { balances, settle } = useSettlement(onClose);

  if (balances.length === 0)
    return (
      <Column style={styles.footer}>
        <Notice tone="success" text="Everything has already been settled." />
        <Button title="Done" onPress={onClose} />
      </Column>
    );

  return (
    <>
      <SectionList
        sections={balances.map((balance) => ({ key: balance.key, balance, data: balance.expenses }))}
        renderSectionHeader={({ section: { balance } }) => (
          <Line
            text={describeBalance(balance, people)}
            amountText={formatMoney(balance.amountMinor, balance.currency)}
            isTotal
          />
        )}
        renderItem={({ item, section }) => (
          <Line
            text={item.description}
            amountText={formatMoney(getSignedShare(item, section.balance.creditorId) || 0, item.currency)}
          />
        )}
        stickySectionHeadersEnabled={false}
        windowSize={5}
        contentContainerStyle={styles.list}
      />
      <Column style={styles.footer}>
        <AppText variant="detail" color="textSecondary">
          Twinporch doesn’t move money. Confirm once the payment has been made; the parent who is owed can
          undo this if it doesn’t arrive.
        </AppText>
        {isOnline ? (
          <Notice text={settle.errorText} />
        ) : (
          <Notice tone="warning" text="Settling needs a connection. Try again when you’re online." />
        )}
        <Button title="Mark as settled" isBusy={settle.isBusy} isDisabled={!isOnline} onPress={settle.run} />
      </Column>
    </>
  );
}

/** Lists each share behind the balances before they are settled. */
export function SettleSheet({ isVisible, onClose }: { isVisible: boolean; onClose(): void }): ReactElement {
  return (
    <BottomSheet isVisible={isVisible} title="Settle all" hasOwnScrolling onClose={onClose}>
      <SettlementReview onClose={onClose} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg },
  total: { paddingVertical: spacing.sm },
  line: { paddingVertical: spacing.xs },
  footer: { padding: spacing.lg },
});
