import type { SessionController } from '../SessionController';

/** The background task. The system may suspend the app as soon as it resolves, so it waits for every module. */
export async function runBackgroundSync(session: SessionController): Promise<void> {
  await session.restore();
  await session.store.getState().family?.synchronize();
}
