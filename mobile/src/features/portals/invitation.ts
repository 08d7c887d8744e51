import { create } from 'zustand';

/** The portal code of an invitation that was opened before signing in. */
export const useInvitation = create<{ portalCode: string | null }>(() => ({ portalCode: null }));

export function buildInvitationUrl(serverUrl: string, portalCode: string): string {
  return `${serverUrl}/join?${new URLSearchParams({ code: portalCode })}`;
}

export function buildAppInvitationUrl(serverUrl: string, portalCode: string): string {
  return `deskfolk://join?${new URLSearchParams({ server: serverUrl, code: portalCode })}`;
}
