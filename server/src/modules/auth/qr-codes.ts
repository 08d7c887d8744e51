import { type Device, LIMITS, SIGN_IN_LINK_PATH } from '@deskfolk/contract';
import { and, eq, gt } from 'drizzle-orm';
import { randomBytes } from 'node:crypto';
import { shiftInstant } from '../../lib/clock';
import type { AppContext } from '../../lib/context';
import { runInTransaction, type Transaction } from '../../lib/database/transaction';
import { AppError, requireFound } from '../../lib/errors';
import { createEmitCommand, getSessionRoom } from '../../lib/realtime-commands';
import { createSession } from './sessions';
import { qrCodes, sessions } from './tables';

const CODE_BYTE_COUNT = 16;

/** A session's new code replaces its earlier one. A null `sessionId` makes an operator's link. */
export async function createQrCode(tx: Transaction, userId: string, sessionId: string | null) {
  const code = randomBytes(CODE_BYTE_COUNT).toString('base64url');
  const values = {
    codeHash: tx.app.secrets.computeKeyedHash('qr', code),
    expiresAt: shiftInstant(tx.now, sessionId ? LIMITS.qrCodeTtlMs : LIMITS.signInLinkTtlMs),
  };
  await tx.db
    .insert(qrCodes)
    .values({ userId, sessionId, ...values })
    .onConflictDoUpdate({ target: qrCodes.sessionId, set: values });
  return {
    code,
    url: `${tx.app.settings.PUBLIC_URL}${SIGN_IN_LINK_PATH}#${code}`,
    expiresAt: values.expiresAt,
  };
}

export function redeemQrCode(app: AppContext, code: string, device: Device) {
  return runInTransaction(app, async (tx) => {
    const [qrCode] = await tx.db
      .delete(qrCodes)
      .where(
        and(
          eq(qrCodes.codeHash, app.secrets.computeKeyedHash('qr', code)),
          gt(qrCodes.expiresAt, tx.now),
        ),
      )
      .returning();
    if (!qrCode) throw new AppError('qr_expired', 'Code expired, refresh on the portal.');
    if (!qrCode.sessionId) return createSession(tx, qrCode.userId, device);

    // Inheriting the deadline stops a session from extending itself through a chain of codes.
    const showingSessions = await tx.db
      .select()
      .from(sessions)
      .where(eq(sessions.id, qrCode.sessionId));
    const { absoluteExpiresAt } = requireFound(showingSessions, 'The session that showed the code');
    const tokens = await createSession(tx, qrCode.userId, device, absoluteExpiresAt);
    tx.commands.push(
      createEmitCommand([getSessionRoom(qrCode.sessionId)], 'device:linked', {
        ...tokens.session,
        isCurrent: false,
      }),
    );
    return tokens;
  });
}
