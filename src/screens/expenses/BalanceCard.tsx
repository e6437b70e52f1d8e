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
import { spacing } from '../../theme';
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
    <HeroCard style={styles.card}>
      <Row isWrapping style={styles.row}>
        <Column gap="none" style={styles.figures}>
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
        </Column>
        {acceptedCount > 0 && <Button title="Settle all" variant="accent" isCompact onPress={onSettle} />}
      </Row>
      <AppText variant="detail" color="onDarkSecondary">
        {counts.filter(Boolean).join(' · ') || 'Accepted expenses add up here'}
      </AppText>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  row: { justifyContent: 'space-between' },
  figures: { maxWidth: '100%' },
});
