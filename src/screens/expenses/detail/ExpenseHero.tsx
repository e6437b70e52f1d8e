import type { ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { HeroCard } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { Column, Row } from '../../../components/Layout';
import { SyncBadge } from '../../../components/SyncBadge';
import { getChildLabel } from '../../../domain/expenses/expenseText';
import type { Expense } from '../../../domain/expenses/types';
import { capitalize } from '../../../domain/text';
import { usePeople } from '../../../hooks/useFamily';
import { useFormatter } from '../../../hooks/useFamilyTime';
import { categoryStyles } from '../categories';
import { ExpenseStatusBadge } from '../ExpenseStatusBadge';
import { useFormatMoney } from '../useFormatMoney';

export function ExpenseHero({ expense }: { expense: Expense }): ReactElement {
  const people = usePeople();
  const formatter = useFormatter();
  const formatMoney = useFormatMoney();
  const { id, description, amountMinor, currency, category, childId, date, payerId, status } = expense;
  return (
    <HeroCard>
      <Row>
        <IconTile {...categoryStyles[category]} />
        <Column gap="none" isFlexible>
          <AppText variant="section" color="onDark">
            {description}
          </AppText>
          <AppText variant="detail" color="onDarkSecondary">
            {`${capitalize(category)} · ${getChildLabel(childId, people)}`}
          </AppText>
        </Column>
      </Row>
      <Column gap="xs">
        <Row gap="sm" isWrapping>
          <AppText
            variant="figure"
            color="onDark"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={1.3}
          >
            {formatMoney(amountMinor, currency)}
          </AppText>
          <ExpenseStatusBadge status={status} />
        </Row>
        <AppText variant="detail" color="onDarkSecondary">
          {`${people.getParent(payerId).label} paid · ${formatter.formatDate(date)}`}
        </AppText>
        <SyncBadge recordId={id} />
      </Column>
    </HeroCard>
  );
}
