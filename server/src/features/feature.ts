import type { Route } from '../http/route.js';
import type { Job } from '../jobs/job.js';
import type { FamilyWrite } from '../sync/familyWrite.js';
import type { RecordType } from '../sync/recordType.js';

/** What a directory in `features/` contributes to the server. */
export interface Feature {
  routes?: Route[];
  recordTypes?: RecordType[];
  jobs?: Job[];
  /** Removes the feature's data about a parent who requested deletion. */
  purgeParent?(write: FamilyWrite, parentId: string): Promise<void>;
  /** Removes the feature's data about a child whose restore period has ended. */
  purgeChild?(write: FamilyWrite, childId: string): Promise<void>;
}
