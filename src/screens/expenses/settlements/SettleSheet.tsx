import type { ReactElement } from 'react';
import { SectionList, StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { Column } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { useSyncState } from '../../../hooks/useFamily';
import { spacing } from '../../../theme';
import { ShareLine, TotalLine } from './SettleLines';
import { useSettlement } from './useSettlement';

function SettlementReview({ onClose }: { onClose(): void }): ReactElement {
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
        renderSectionHeader={({ section }) => <TotalLine balance={section.balance} />}
        renderItem={({ item, section }) => (
          <ShareLine expense={item} creditorId={section.balance.creditorId} />
        )}
        ListHeaderComponent={
          <AppText variant="subhead" color="textSecondary">
            Twinporch doesn’t move money. Confirm once the payment has been made; the parent who is owed can
            undo this if it doesn’t arrive.
          </AppText>
        }
        stickySectionHeadersEnabled={false}
        windowSize={5}
        role="group"
        aria-label="Shares"
        tabIndex={0}
        contentContainerStyle={styles.list}
      />
      <Column style={styles.footer}>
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
  footer: { padding: spacing.lg },
});
