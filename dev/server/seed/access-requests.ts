import type { Transaction } from '@deskfolk/server/lib/database/transaction';
import { createAccessRequest } from '@deskfolk/server/modules/access-requests/requesting';
import type { AcmePortal } from './people';
import { seedAccount } from './portal';

export async function seedAccessRequests(
  tx: Transaction,
  { portalId, timeline }: AcmePortal,
): Promise<void> {
  const account = await seedAccount(
    { ...tx, now: timeline.getInstantMinutesAgo(75) },
    { email: 'noor@acme.example', displayName: 'Noor Haddad' },
    timeline.timeZone,
  );
  await createAccessRequest(account, portalId, "I start in Priya's sales team next week.");
}
