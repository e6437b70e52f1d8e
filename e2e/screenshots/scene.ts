import type { TestFamily } from '../../server/dev/factories';
import type { Phone } from '../support/Phone';
import type { TestServer } from '../support/TestServer';

export interface SceneContext {
  server: TestServer;
  phone: Phone;
  /** Scenes share the seeded demo family, so one that changes data uses `user: 'newFamily'` to get its own. */
  family: TestFamily;
  capture(name: string): Promise<void>;
  /** Saves what the button prints, where the run keeps files. */
  capturePdf(buttonName: string): Promise<void>;
}

/** A walk through some screens that captures each on the way. */
export interface Scene {
  name: string;
  /**
   * Who is signed in: Alex of the demo family by default. `empty` is a parent alone in a new family,
   * and `newFamily` is Alex of a new family with two parents, two children and no schedule.
   */
  user?: 'nobody' | 'newAccount' | 'empty' | 'newFamily' | 'sam';
  run(context: SceneContext): Promise<void>;
}
