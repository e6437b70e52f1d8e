import { subDays } from 'date-fns';
import { lt, sql } from 'drizzle-orm';
import { rateLimits } from '../../http/tables.js';
import type { Job } from '../../jobs/job.js';
import { socketTickets } from '../../realtime/tables.js';
import { idempotencyKeys } from '../../sync/tables.js';
import { emailTokens, sessions } from '../accounts/tables.js';
import { pairingCodes } from '../childDevices/tables.js';
import { invites } from '../invites/tables.js';

// Long enough for a phone that was switched off to come back and replay its queue, or learn that it was revoked.
const RETENTION_DAYS = 180;

export const removeExpiredRowsJob: Job<unknown> = {
  name: 'remove_expired_rows',
  cron: '17 3 * * *',
  async run({ db, clock }) {
    const now = clock.now();
    const retentionStart = subDays(now, RETENTION_DAYS).toISOString();
    for (const table of [emailTokens, socketTickets, invites, pairingCodes])
      await db.delete(table).where(lt(table.expiresAt, now.toISOString()));
    // The rate limiter keeps its own time.
    await db.delete(rateLimits).where(lt(rateLimits.expire, Date.now()));
    await db.delete(idempotencyKeys).where(lt(idempotencyKeys.createdAt, retentionStart));
    await db.delete(sessions).where(lt(sessions.revokedAt, retentionStart));

    // A change is redundant once a later change of the same record reaches everyone that it reached.
    await db.execute(sql`
      delete from changes earlier using changes later
      where later.family_id = earlier.family_id and later.record_type = earlier.record_type and later.record_id = earlier.record_id
        and later.revision > earlier.revision and later.audience @> earlier.audience`);
  },
};
