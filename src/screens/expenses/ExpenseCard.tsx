import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Column } from '../../components/Layout';
import { SyncBadge } from '../../components/SyncBadge';
import { Touchable } from '../../components/Touchable';
import { needsAnswerFrom } from '../../domain/expenses/expenseList';
import { getChildLabel } from '../../domain/expenses/expenseText';
import type { Expense } from '../../domain/expenses/types';
import { usePeople } from '../../hooks/useFamily';
import { useFormatter } from '../../hooks/useFamilyTime';
import { useParentNavigation } from '../../navigation/useParentNavigation';
import { spacing } from '../../theme';
import { AnswerButtons } from './AnswerButtons';
import { categoryStyles } from './categories';
import { ExpenseStatusBadge } from './ExpenseStatusBadge';
import { useFormatMoney } from './useFormatMoney';

export const ExpenseCard = memo(function ExpenseCard({ expense }: { expense: Expense }): ReactElement {
  const navigation = useParentNavigation();
  const people = usePeople();
  const formatter = useFormatter();
  const formatMoney = useFormatMoney();
  const { id, description, amountMinor, owedMinor, currency, category, childId, date, payerId, status } =
    expense;
  const needsAnswer = needsAnswerFrom(expense, people.me.id);
  const amountText = formatMoney(amountMinor, currency);
  const facts = needsAnswer
    ? [`your share ${formatMoney(owedMinor, currency)}`]
    : [childId && getChildLabel(childId, people), formatter.formatDate(date, 'dayMonth')];
  const detail = [`${people.getParent(payerId).label} paid`, ...facts].filter(Boolean).join(' · ');

  return (
    <Card style={styles.card}>
      <Touchable
        label={[description, amountText, detail, status].join(', ')}
        onPress={() => navigation.navigate('Expense', { expenseId: id })}
        style={styles.row}
      >
        <IconTile {...categoryStyles[category]} />
        <Column gap="none" isFlexible>
          <AppText variant="rowTitle" numberOfLines={2} maxFontSizeMultiplier={1.5}>
            {description}
          </AppText>
          <AppText variant="detail" color="textSecondary" maxFontSizeMultiplier={1.5}>
            {detail}
          </AppText>
          <SyncBadge recordId={id} />
        </Column>
        <Column gap="xs" style={styles.figures}>
          <AppText variant="rowTitle" maxFontSizeMultiplier={1.5}>
            {amountText}
          </AppText>
          <ExpenseStatusBadge status={status} />
        </Column>
      </Touchable>
      {needsAnswer && <AnswerButtons expense={expense} />}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  figures: { alignItems: 'flex-end', maxWidth: '45%' },
});
