import type { SyncEngine } from '../../sync/SyncEngine';

export function deletePhoto(engine: SyncEngine, id: string): Promise<void> {
  return engine.enqueue({
    operationId: 'deletePhoto',
    params: { id },
    effects: [{ action: 'delete', type: 'photos', id }],
    description: 'Deleting a photo',
  });
}
