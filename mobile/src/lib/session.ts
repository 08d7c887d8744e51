import { createPersistedStore } from './persisted-store';

/** Whose data a request, cache entry, draft or outbox item is. */
export interface SessionScope {
  serverUrl: string;
  /** Empty while nobody is signed in. */
  userId: string;
  portalId: string | null;
}

export const useSession = createPersistedStore<SessionScope>('session', {
  serverUrl: '',
  userId: '',
  portalId: null,
});

export function getSessionScope(): SessionScope {
  return useSession.getState();
}

export function useUserId(): string {
  return useSession((session) => session.userId);
}

export function isSameUser(first: SessionScope, second: SessionScope): boolean {
  return first.serverUrl === second.serverUrl && first.userId === second.userId;
}

export function isSameScope(first: SessionScope, second: SessionScope): boolean {
  return isSameUser(first, second) && first.portalId === second.portalId;
}

export function selectPortal(portalId: string | null): void {
  useSession.setState({ portalId });
}
