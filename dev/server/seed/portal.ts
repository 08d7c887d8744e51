import { enterPortal, type Transaction } from '@deskfolk/server/lib/database/transaction';
import { type AccountActor, type Actor, loadActor } from '@deskfolk/server/modules/access/actor';
import {
  findOrCreateUser,
  renameAccount,
  updateSettings,
} from '@deskfolk/server/modules/account/service';
import { addMember } from '@deskfolk/server/modules/members/lifecycle';
import { updateMember } from '@deskfolk/server/modules/members/service';
import { createPortal } from '@deskfolk/server/modules/portals/provisioning';
import type { Timeline } from './timeline';

interface AccountSeed {
  email: string;
  displayName: string;
}

interface PortalSeed<Key extends string> {
  name: string;
  code: string;
  admin: AccountSeed;
  people: Record<Key, AccountSeed & { title: string }>;
}

export interface SeededPortal<Key extends string> {
  portalId: string;
  userIds: Record<Key, string>;
  timeline: Timeline;
  /** Calls services as a member, with the transaction's clock set to `instant`. */
  runAs<Result>(
    person: Key,
    instant: string,
    operation: (actor: Actor) => Promise<Result>,
  ): Promise<Result>;
}

export async function seedAccount(
  tx: Transaction,
  { email, displayName }: AccountSeed,
  timeZone: string,
): Promise<AccountActor> {
  const account = { ...tx, userId: await findOrCreateUser(tx, email), sessionId: 'seed' };
  await renameAccount(account, displayName);
  await updateSettings(account, { timeZone });
  return account;
}

export async function seedPortal<Key extends string>(
  tx: Transaction,
  { name, code, admin, people }: PortalSeed<Key>,
  timeline: Timeline,
): Promise<SeededPortal<Key>> {
  const { portalId, adminId } = await createPortal(tx, { name, code, adminEmail: admin.email });
  const userIds = {} as Record<Key, string>;
  for (const key in people) {
    const { userId } = await seedAccount(tx, people[key], timeline.timeZone);
    userIds[key] = userId;
    await enterPortal(tx, portalId, async (portalTx) => {
      await addMember(portalTx, userId, 'member');
      await updateMember(await loadActor(portalTx, adminId), userId, { title: people[key].title });
    });
  }

  return {
    portalId,
    userIds,
    timeline,
    runAs: (person, instant, operation) =>
      enterPortal({ ...tx, now: instant }, portalId, async (portalTx) =>
        operation(await loadActor(portalTx, userIds[person])),
      ),
  };
}
