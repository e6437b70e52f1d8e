import type { MoodCheckin } from '../../domain/child/moods';
import type { FamilyScope } from '../FamilySession';

export function createMood(
  { engine, services }: FamilyScope,
  fields: Pick<MoodCheckin, 'childId' | 'date' | 'mood' | 'note'>,
): Promise<void> {
  const record = { ...fields, id: services.createId() };
  return engine.enqueue({
    operationId: 'createMood',
    body: record,
    effects: [{ action: 'create', type: 'moods', id: record.id, record }],
    description: 'A mood check-in',
    typedText: fields.note,
  });
}
