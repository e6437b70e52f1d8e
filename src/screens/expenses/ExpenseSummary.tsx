import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconTile } from '../../components/IconTile';
import { Column, Row } from '../../components/Layout';
import type { Expense } from '../../domain/expenses/types';
import { usePeople } from '../../hooks/useFamily';
import { categoryStyles } from './categories';
import { ExpenseStatusBadge } from './ExpenseStatusBadge';
import { useFormatMoney } from './useFormatMoney';

/** An expense in one row, for a card that another area draws around it. */
export function ExpenseSummary({ expense }: { expense: Expense }): ReactElement {
  const { description, amountMinor, currency, category, childId, status } = expense;
  const childName = usePeople().formatChildNames(childId ? [childId] : []);
  const amountText = useFormatMoney()(amountMinor, currency);
  return (
    <Row>
      <IconTile {...categoryStyles[category]} />
      <Row gap="sm" isWrapping style={styles.content}>
        <Column gap="none" style={styles.text}>
          <AppText variant="rowTitle" numberOfLines={2}>
            {description}
          </AppText>
          <AppText variant="detail" color="textSecondary">
            {[amountText, childName].filter(Boolean).join(' · ')}
          </AppText>
        </Column>
        <ExpenseStatusBadge status={status} />
      </Row>
    </Row>
  );
}

// Sized by its content, so the row also fits a message bubble that has no width of its own.
const styles = StyleSheet.create({
  content: { flexGrow: 1, flexShrink: 1 },
  text: { flexGrow: 1, flexShrink: 1 },
});
