import { ApiError, type TokenResponse } from '@deskfolk/contract';
import { deleteDrafts } from '../drafts';
import { i18n } from '../i18n';
import { wipeCache } from '../query/persistence';
import {
  getSessionScope,
  isSameScope,
  isSameUser,
  selectPortal,
  type SessionScope,
  useSession,
} from '../session';
import { showToast } from '../toast';
import { deleteTokens, storeTokens } from './tokens';

export async function beginSession(serverUrl: string, tokens: TokenResponse): Promise<void> {
  const { userId } = await storeTokens(tokens);
  useSession.setState({ serverUrl, userId, portalId: null });
}

/** Keeps the outbox and drafts, which wait for the same user to sign in again. */
export async function endSession(): Promise<void> {
  const scope = getSessionScope();
  useSession.setState({ userId: '', portalId: null });
  await Promise.all([deleteTokens(), wipeCache({ ...scope, portalId: null })]);
}

export function signOutOfPortal(scope: SessionScope): void {
  if (isSameScope(scope, getSessionScope())) {
    selectPortal(null);
    showToast({ message: i18n.t('errors.membership_suspended'), isError: true });
  }
  void wipeCache(scope);
  deleteDrafts(scope);
}

/**
 * Only these answers sign anyone out. A network failure never does. Callers pass `unauthenticated`
 * only when a refreshed token was rejected too.
 */
export async function handleAccessError(scope: SessionScope, error: unknown): Promise<void> {
  if (!(error instanceof ApiError) || !scope.userId || !isSameUser(scope, getSessionScope())) {
    return;
  }
  if (error.code === 'membership_suspended' && scope.portalId) signOutOfPortal(scope);
  if (error.code === 'invalid_grant' || error.code === 'unauthenticated') {
    showToast({ message: i18n.t('errors.unauthenticated'), isError: true });
    await endSession();
  }
}
