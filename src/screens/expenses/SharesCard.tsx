import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { ParentAvatar } from '../../components/ParentAvatar';
import { ProgressBar } from '../../components/ProgressBar';
import type { Expense } from '../../domain/expenses/types';
import type { ParentView } from '../../domain/people';
import { NO_BREAK_SPACE } from '../../domain/text';
import { usePeople } from '../../hooks/useFamily';
import { FigureRow } from './FigureRow';
import { useFormatMoney } from './useFormatMoney';

function Share({
  parent,
  percentage,
  amountText,
}: {
  parent: ParentView;
  percentage: number;
  amountText: string;
}): ReactElement {
  const caption = parent.isMe ? 'Your share' : `${parent.displayName}’s share`;
  return (
    <Row accessible role="group" aria-label={`${caption}, ${percentage}%, ${amountText}`} gap="sm">
      <ParentAvatar parent={parent} size="small" />
      <Column isFlexible>
        <FigureRow figure={<AppText variant="rowTitle">{amountText}</AppText>}>
          <AppText>{`${caption}${NO_BREAK_SPACE}· ${percentage}%`}</AppText>
        </FigureRow>
      </Column>
    </Row>
  );
}

type SharesCardProps = Pick<
  Expense,
  'payerId' | 'debtorId' | 'amountMinor' | 'owedMinor' | 'currency' | 'splitPayerPct'
>;

/** What each parent bears of an expense. */
export function SharesCard({
  payerId,
  debtorId,
  amountMinor,
  owedMinor,
  currency,
  splitPayerPct,
}: SharesCardProps): ReactElement {
  const people = usePeople();
  const formatMoney = useFormatMoney();
  const [payer, debtor] = [people.getParent(payerId), people.getParent(debtorId)];
  return (
    <Card>
      <ProgressBar
        label="Payer’s share"
        fraction={splitPayerPct / 100}
        color={payer.color}
        trackColor={debtor.color}
      />
      <Share
        parent={payer}
        percentage={splitPayerPct}
        amountText={formatMoney(amountMinor - owedMinor, currency)}
      />
      <Share parent={debtor} percentage={100 - splitPayerPct} amountText={formatMoney(owedMinor, currency)} />
    </Card>
  );
}
