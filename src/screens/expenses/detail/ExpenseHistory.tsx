import { useCallback, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { RowGroup } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { ParentAvatar } from '../../../components/ParentAvatar';
import { SectionHeader } from '../../../components/SectionHeader';
import { SkeletonRows } from '../../../components/Skeleton';
import { describeStep } from '../../../domain/expenses/expenseText';
import { useFamilyScope, usePeople, useSyncState } from '../../../hooks/useFamily';
import { useFormatter } from '../../../hooks/useFamilyTime';
import { useRequest } from '../../../hooks/useRequest';
import { fetchRecordHistory } from '../../records/activity/fetchRecordHistory';

function Steps({ expenseId }: { expenseId: string }): ReactElement {
  const { api } = useFamilyScope();
  const people = usePeople();
  const formatter = useFormatter();
  const {
    data: entries,
    errorText,
    reload,
  } = useRequest(useCallback(() => fetchRecordHistory(api, 'expenses', expenseId), [api, expenseId]));

  if (errorText)
    return (
      <Notice tone="info" text="The history needs a connection.">
        <Button title="Try again" variant="card" isCompact onPress={reload} />
      </Notice>
    );
  if (!entries) return <SkeletonRows rowCount={1} />;
  return (
    <RowGroup>
      {entries.map((entry) => {
        const { title, details } = describeStep(entry, people, formatter);
        return (
          <ListRow
            key={entry.id}
            leading={entry.actorId && <ParentAvatar parent={people.getParent(entry.actorId)} size="medium" />}
            title={title}
            detail={[...details, formatter.formatInstant(entry.createdAt)].join('\n')}
          />
        );
      })}
    </RowGroup>
  );
}

/** Every step of an expense, latest first. It is fetched again whenever the server confirms another step. */
export function ExpenseHistory({ expenseId }: { expenseId: string }): ReactElement {
  const stepKey = useSyncState((state) => {
    const expense = state.confirmed.expenses?.[expenseId];
    return expense && `${expense.version}:${expense.status}:${expense.updatedAt}`;
  });
  return (
    <>
      <SectionHeader title="History" />
      {stepKey ? (
        <Steps key={stepKey} expenseId={expenseId} />
      ) : (
        <Notice tone="info" text="The history starts once this expense has synced." />
      )}
    </>
  );
}
