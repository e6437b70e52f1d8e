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
import { NO_BREAK_SPACE } from '../../domain/text';
import { usePeople } from '../../hooks/useFamily';
import { useFormatter } from '../../hooks/useFamilyTime';
import { useParentNavigation } from '../../navigation/useParentNavigation';
import { spacing } from '../../theme';
import { AnswerButtons } from './AnswerButtons';
import { categoryStyles } from './categories';
import { ExpenseStatusBadge } from './ExpenseStatusBadge';
import { FigureRow } from './FigureRow';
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
  const dateText = formatter.formatDate(date, 'dayMonth').replaceAll(' ', NO_BREAK_SPACE);
  const facts = needsAnswer
    ? [`your share ${formatMoney(owedMinor, currency)}`]
    : [childId && getChildLabel(childId, people), dateText];
  const detail = [`${people.getParent(payerId).label} paid`, ...facts]
    .filter(Boolean)
    .join(`${NO_BREAK_SPACE}· `);

  return (
    <Card style={styles.card}>
      <Touchable
        label={[description, amountText, detail, status].join(', ')}
        onPress={() => navigation.navigate('Expense', { expenseId: id })}
        style={styles.row}
      >
        <IconTile {...categoryStyles[category]} />
        <Column gap="none" isFlexible>
          <FigureRow figure={<AppText variant="rowTitle">{amountText}</AppText>}>
            <AppText variant="rowTitle" numberOfLines={3}>
              {description}
            </AppText>
          </FigureRow>
          <FigureRow figure={<ExpenseStatusBadge status={status} />}>
            <AppText variant="detail" color="textSecondary" style={styles.detail}>
              {detail}
            </AppText>
          </FigureRow>
          <SyncBadge recordId={id} />
        </Column>
      </Touchable>
      {needsAnswer && <AnswerButtons expense={expense} />}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  detail: { paddingVertical: spacing.xs },
});
