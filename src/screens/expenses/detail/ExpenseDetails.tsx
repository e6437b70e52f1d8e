import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { isUndecided } from '../../../domain/expenses/expenseList';
import type { Expense } from '../../../domain/expenses/types';
import { usePeople } from '../../../hooks/useFamily';
import { useParentNavigation } from '../../../navigation/useParentNavigation';
import { MessageAboutButton } from '../../messages/MessageAboutButton';
import { AnswerButtons } from '../AnswerButtons';
import { SharesCard } from '../SharesCard';
import { ExpenseHistory } from './ExpenseHistory';
import { PayerButtons } from './PayerButtons';
import { ReceiptCard } from './ReceiptCard';

export function ExpenseDetails({ expense }: { expense: Expense }): ReactElement {
  const navigation = useParentNavigation();
  const debtor = usePeople().getParent(expense.debtorId);
  const { id, disputeNote, receiptPhotoId, status } = expense;
  const isPayer = !debtor.isMe;
  return (
    <>
      <Notice
        tone="warning"
        text={status === 'disputed' ? `${debtor.label} wrote: “${disputeNote}”` : undefined}
      />
      <SharesCard {...expense} />
      {isUndecided(expense) &&
        (isPayer ? <PayerButtons expense={expense} /> : <AnswerButtons expense={expense} />)}
      {receiptPhotoId ? (
        <ReceiptCard key={receiptPhotoId} photoId={receiptPhotoId} description={expense.description} />
      ) : null}
      <Row isWrapping>
        <MessageAboutButton attachment={{ type: 'expense', refId: id, title: expense.description }} />
        <Button
          title="Add again"
          icon="repeat"
          variant="card"
          isCompact
          isFlexible
          onPress={() => navigation.navigate('ExpenseEditor', { mode: 'repeat', expenseId: id })}
        />
      </Row>
      <ExpenseHistory expenseId={id} />
    </>
  );
}
