import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { HeroCard } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { isUndecided } from '../../domain/expenses/expenseList';
import { describeBalance } from '../../domain/expenses/expenseText';
import { useFamily, usePeople, useRecords, useSyncState } from '../../hooks/useFamily';
import { selectBalances } from '../../store/expenseSelectors';
import { useFormatMoney } from './useFormatMoney';

const MAX_FIGURE_LENGTH = 11;

function Figure({
  caption,
  amountText,
  isMain,
}: {
  caption: string;
  amountText: string;
  isMain: boolean;
}): ReactElement {
  return (
    <View accessible role="group" aria-label={`${caption} ${amountText}`}>
      <AppText variant="subhead" color="onDarkSecondary">
        {caption}
      </AppText>
      <AppText
        variant={isMain && amountText.length <= MAX_FIGURE_LENGTH ? 'figure' : 'title'}
        color="onDark"
        maxFontSizeMultiplier={1.3}
      >
        {amountText}
      </AppText>
    </View>
  );
}

/** The running balance in each currency, and "Settle all". */
export function BalanceCard({ onSettle }: { onSettle(): void }): ReactElement {
  const people = usePeople();
  const formatMoney = useFormatMoney();
  const { currency } = useFamily();
  const balances = useSyncState(selectBalances);
  const undecidedCount = useRecords('expenses').filter(isUndecided).length;
  const acceptedCount = balances.reduce((count, { expenses }) => count + expenses.length, 0);
  const counts = [
    acceptedCount > 0 && `${acceptedCount} accepted`,
    undecidedCount > 0 && `${undecidedCount} not yet agreed`,
  ];

  return (
    <HeroCard>
      <Row isWrapping>
        <Column gap="xs" style={styles.figures}>
          {balances.length === 0 && (
            <Figure caption="Nothing owed" amountText={formatMoney(0, currency)} isMain />
          )}
          {balances.map((balance) => (
            <Figure
              key={balance.key}
              caption={describeBalance(balance, people)}
              amountText={formatMoney(balance.amountMinor, balance.currency)}
              isMain={balances.length === 1}
            />
          ))}
          <AppText variant="detail" color="onDarkSecondary">
            {counts.filter(Boolean).join(' · ') || 'Accepted expenses add up here'}
          </AppText>
        </Column>
        {acceptedCount > 0 && (
          <View style={styles.action}>
            <Button title="Settle all" variant="accent" isCompact onPress={onSettle} />
          </View>
        )}
      </Row>
    </HeroCard>
  );
}

// The figures take the free space of a shared line, and the button fills a line of its own.
const styles = StyleSheet.create({
  figures: { flexGrow: 1000, maxWidth: '100%' },
  action: { flexGrow: 1 },
});
