import type { components, operations } from './generated/schema';

export type Schemas = components['schemas'];
export type OperationId = keyof operations;

type JsonContent<TPart> = TPart extends { content: { 'application/json': infer TJson } } ? TJson : undefined;

export type RequestBody<TId extends OperationId> = JsonContent<operations[TId]['requestBody']>;
export type RequestParams<TId extends OperationId> = operations[TId]['parameters']['path'];
export type RequestQuery<TId extends OperationId> = operations[TId]['parameters']['query'];
export type ResponseBody<TId extends OperationId> = operations[TId]['responses'] extends {
  200: { content: infer TContent };
}
  ? TContent[keyof TContent]
  : undefined;

/** The operations that the mutation queue can replay. */
export type WriteOperationId = {
  [TId in OperationId]: ResponseBody<TId> extends Schemas['WriteResponse'] ? TId : never;
}[OperationId];

export type SyncPage = Schemas['SyncPage'];
export type RecordTypeName = keyof SyncPage['records'];
export type RecordOf<TType extends RecordTypeName> = NonNullable<SyncPage['records'][TType]>[number];

export type Identity = Schemas['Identity'];
export type Family = Schemas['Family'];
export type Parent = Schemas['Parent'];
export type ParentColor = Schemas['ParentColor'];
export type Child = Schemas['Child'];
