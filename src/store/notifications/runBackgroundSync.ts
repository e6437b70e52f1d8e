import type { FamilyModule } from '../FamilySession';
import type { SessionController } from '../SessionController';

export interface ReconcilingModule extends FamilyModule {
  /** Resolves once what the module keeps on the device matches the synced records. */
  reconcile?(): Promise<void>;
}

/** The background task. The system may suspend the app as soon as it resolves, so it waits for every module. */
export async function runBackgroundSync(session: SessionController): Promise<void> {
  await session.restore();
  const { family } = session.store.getState();
  if (!family) return;
  await family.scope.engine.synchronize();
  await Promise.allSettled(
    Object.values<ReconcilingModule>(family.modules).map((module) => module.reconcile?.()),
  );
}
