import { runInPortal, runInTransaction } from '@deskfolk/server/lib/database/transaction';
import { findOrCreateUser } from '@deskfolk/server/modules/account/service';
import { createSession } from '@deskfolk/server/modules/auth/sessions';
import { issueTokens } from '@deskfolk/server/modules/auth/tokens';
import { addMember } from '@deskfolk/server/modules/members/lifecycle';
import { createPortal } from '@deskfolk/server/modules/portals/provisioning';
import { randomBytes } from 'node:crypto';
import { createUserClient } from './user-client';

export const generateEmail = () => `${randomBytes(6).toString('hex')}@acme.example`;

/** Signs a user in without mail. Their access token stays valid when the clock is advanced. */
export async function createTestUser(server, { displayName, email = generateEmail(), portalId }) {
  const { session } = await runInTransaction(server.getApp(), async (tx) =>
    createSession(tx, await findOrCreateUser(tx, email), { token_delivery: 'body' }),
  );
  const getAccessToken = async () =>
    (await issueTokens(server.getApp(), session)).response.access_token;
  const user = createUserClient({
    id: session.userId,
    email,
    portalId,
    getServerUrl: server.getUrl,
    getAccessToken,
  });
  await user.callRoute('updateAccount', { body: { displayName } });
  return user;
}

/** A new portal with one admin and the two starting agents. */
export async function createTestPortal(server, name = 'Acme') {
  const code = randomBytes(5).toString('hex').toUpperCase();
  const adminEmail = generateEmail();
  const { portalId } = await runInTransaction(server.getApp(), (tx) =>
    createPortal(tx, { name, code, adminEmail }),
  );
  const admin = await createTestUser(server, {
    displayName: 'Ada Admin',
    email: adminEmail,
    portalId,
  });
  const [analyst, planner] = (await admin.callRoute('listAgents')).items;

  return {
    id: portalId,
    code,
    admin,
    analyst,
    planner,
    async addMember(displayName) {
      const user = await createTestUser(server, { displayName, portalId });
      await runInPortal(server.getApp(), portalId, (tx) => addMember(tx, user.id, 'member'));
      return user;
    },
  };
}
