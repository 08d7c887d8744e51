import { omit } from 'es-toolkit';
import { createPersistedStore } from './persisted-store';
import { type SessionScope, useSession } from './session';

export const useDrafts = createPersistedStore<{ textsByKey: Record<string, string> }>('drafts', {
  textsByKey: {},
});

function buildKeyPrefix({ serverUrl, userId, portalId }: SessionScope): string {
  return `${serverUrl} ${userId} ${portalId ?? ''}`;
}

export function useDraftKey(name: string): string {
  return `${buildKeyPrefix(useSession())} ${name}`;
}

export function useDraft(key: string) {
  const text = useDrafts((drafts) => drafts.textsByKey[key] ?? '');
  function setText(newText: string): void {
    useDrafts.setState(({ textsByKey }) => ({
      textsByKey: newText ? { ...textsByKey, [key]: newText } : omit(textsByKey, [key]),
    }));
  }
  return [text, setText] as const;
}

/** Deletes the drafts of one portal, or all of the user's when `scope.portalId` is null. */
export function deleteDrafts(scope: SessionScope): void {
  const { textsByKey } = useDrafts.getState();
  const keys = Object.keys(textsByKey).filter((key) => key.startsWith(buildKeyPrefix(scope)));
  useDrafts.setState({ textsByKey: omit(textsByKey, keys) });
}
