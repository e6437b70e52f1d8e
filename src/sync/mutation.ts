import type { RecordOf, RecordTypeName, RequestBody, RequestParams, WriteOperationId } from '../api/types';
import { RecordsDraft, type AnyRecord, type Records } from './records';

/** A record before the queue adds the fields that every record has. */
export type NewRecord<TType extends RecordTypeName> = Omit<
  RecordOf<TType>,
  'familyId' | 'createdAt' | 'updatedAt'
>;

/** How a pending mutation shows on this device. An update without `fields` only marks the record "Waiting to sync". */
export type Effect = {
  [TType in RecordTypeName]:
    | { action: 'create'; type: TType; id: string; record: NewRecord<TType> }
    | { action: 'update'; type: TType; id: string; fields?: Partial<RecordOf<TType>> }
    | { action: 'delete'; type: TType; id: string };
}[RecordTypeName];

export interface MutationRequest<TId extends WriteOperationId = WriteOperationId> {
  operationId: TId;
  params?: RequestParams<TId>;
  body?: RequestBody<TId>;
  effects: Effect[];
  /** Names the edit to the user if it is refused: "Adding Mia". */
  description: string;
  /** What the user typed, shown again if the edit is refused. */
  typedText?: string;
}

/** Stored as it is: a change to this shape needs a migration in queueStorage.ts. */
export interface Mutation extends MutationRequest {
  /** Also the idempotency key. */
  id: string;
  sequenceNumber: number;
  updatedAt: string;
  /** Set when the server refused it. It then stays only to be shown, until dismissed. */
  refusalCode?: string;
}

export interface QueuedMutation extends Mutation {
  /** Set once acknowledged. The mutation is removed when the cursor reaches it. */
  revision?: number;
  serverErrorCount?: number;
}

export function applyMutations(confirmed: Records, mutations: Mutation[], familyId: string): Records {
  const draft = new RecordsDraft(confirmed);
  for (const { effects, updatedAt } of mutations) {
    for (const effect of effects) {
      const current = draft.get(effect.type, effect.id);
      if (effect.action === 'delete') draft.remove(effect.type, effect.id);
      else if (effect.action === 'create' && !current)
        draft.set(effect.type, { ...effect.record, familyId, createdAt: updatedAt, updatedAt } as AnyRecord);
      else if (effect.action === 'update' && current && effect.fields)
        draft.set(effect.type, { ...current, ...effect.fields } as AnyRecord);
    }
  }
  return draft.finish();
}

/** The mutations of `laterMutations` that refer, directly or not, to a record that `mutation` would have created. */
export function findDependants<TMutation extends Mutation>(
  mutation: Mutation,
  laterMutations: TMutation[],
  confirmed: Records,
): TMutation[] {
  const listCreatedIds = ({ effects }: Mutation): string[] =>
    effects
      .filter(({ action, type, id }) => action === 'create' && !confirmed[type]?.[id])
      .map(({ id }) => id);

  const missingIds = listCreatedIds(mutation);
  return laterMutations.filter((candidate) => {
    const requestText = JSON.stringify([candidate.params, candidate.body]);
    const isDependant = missingIds.some((id) => requestText.includes(id));
    if (isDependant) missingIds.push(...listCreatedIds(candidate));
    return isDependant;
  });
}
