import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { IconTile } from '../../../components/IconTile';
import { Column, Row } from '../../../components/Layout';
import { getSignedShare, type Balance } from '../../../domain/expenses/balances';
import { describeBalance } from '../../../domain/expenses/expenseText';
import type { Expense } from '../../../domain/expenses/types';
import { usePeople } from '../../../hooks/useFamily';
import { createThemedStyles, radii, spacing } from '../../../theme';
import { categoryStyles } from '../categories';
import { FigureRow } from '../FigureRow';
import { useFormatMoney } from '../useFormatMoney';

export function TotalLine({ balance }: { balance: Balance }): ReactElement {
  const styles = useStyles();
  const text = describeBalance(balance, usePeople());
  const amountText = useFormatMoney()(balance.amountMinor, balance.currency);
  return (
    <View accessible role="group" aria-label={`${text}, ${amountText}`} style={styles.total}>
      <FigureRow figure={<AppText variant="title">{amountText}</AppText>}>
        <AppText variant="rowTitle">{text}</AppText>
      </FigureRow>
    </View>
  );
}

/** What `expense` adds to the balance owed to `creditorId`. It is negative when the debtor paid. */
export function ShareLine({ expense, creditorId }: { expense: Expense; creditorId: string }): ReactElement {
  const styles = useStyles();
  const formatMoney = useFormatMoney();
  const { description, category, amountMinor, currency, payerId } = expense;
  const payer = usePeople().getParent(payerId);
  const shareText = formatMoney(getSignedShare(expense, creditorId), currency);
  return (
    <Row accessible role="group" aria-label={`${description}, ${shareText}`} style={styles.share}>
      <IconTile {...categoryStyles[category]} />
      <Column isFlexible>
        <FigureRow figure={<AppText variant="rowTitle">{shareText}</AppText>}>
          <AppText>{description}</AppText>
          <AppText variant="detail" color="textSecondary">
            {`${payer.label} paid ${formatMoney(amountMinor, currency)}`}
          </AppText>
        </FigureRow>
      </Column>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  total: {
    marginVertical: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.selected,
  },
  share: { paddingVertical: spacing.xs },
}));
