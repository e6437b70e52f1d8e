import type { RecordOf, RecordTypeName, SyncPage } from '../api/types';

export type RecordMap<TType extends RecordTypeName> = Readonly<Record<string, RecordOf<TType>>>;

/** Records by type and id. A type's map keeps its identity until one of its records changes. */
export type Records = { readonly [TType in RecordTypeName]?: RecordMap<TType> };

export type AnyRecord = RecordOf<RecordTypeName>;

/** Collects changes to a `Records` value, copying each type's map on its first change. */
export class RecordsDraft {
  private readonly copies: Record<string, Record<string, AnyRecord>> = {};

  constructor(private readonly base: Records) {}

  get(type: string, id: string): AnyRecord | undefined {
    return (this.copies[type] ?? this.base[type as RecordTypeName])?.[id];
  }

  set(type: string, record: AnyRecord): void {
    this.getCopy(type)[record.id] = record;
  }

  remove(type: string, id: string): void {
    if (this.get(type, id)) Reflect.deleteProperty(this.getCopy(type), id);
  }

  finish(): Records {
    return Object.keys(this.copies).length > 0 ? { ...this.base, ...this.copies } : this.base;
  }

  private getCopy(type: string): Record<string, AnyRecord> {
    return (this.copies[type] ??= { ...this.base[type as RecordTypeName] });
  }
}

export function applyPage(
  records: Records,
  page: Pick<SyncPage, 'isSnapshot' | 'records' | 'tombstones'>,
): Records {
  const draft = new RecordsDraft(page.isSnapshot ? {} : records);
  for (const [type, list] of Object.entries(page.records)) for (const record of list) draft.set(type, record);
  for (const { type, id } of page.tombstones) draft.remove(type, id);
  return draft.finish();
}
