import type { TestFamily } from '../../server/dev/factories';
import type { Phone } from '../support/Phone';
import type { TestServer } from '../support/TestServer';

export interface SceneContext {
  server: TestServer;
  phone: Phone;
  /** The seeded demo family. Scenes share it, so one that changes data uses `user: 'empty'`. */
  family: TestFamily;
  capture(name: string): Promise<void>;
}

/** A walk through some screens that captures each on the way. */
export interface Scene {
  name: string;
  /** Who is signed in: Alex of the demo family by default; `empty` is a parent alone in a new family. */
  user?: 'nobody' | 'newAccount' | 'empty' | 'sam';
  run(context: SceneContext): Promise<void>;
}
