import type { RecordType } from '@deskfolk/contract';
import { type Href, router } from 'expo-router';
import { getSessionScope } from './session';

/** The first screen of the current session state. The guards close the other two. */
export function getHomeHref(): Href {
  const { userId, portalId } = getSessionScope();
  if (!userId) return '/sign-in';
  return portalId ? '/' : '/portals';
}

export function goHome(): void {
  router.replace(getHomeHref());
}

/** A screen that was opened by a link or a reload has nothing behind it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else goHome();
}

const RECORD_HREFS: Record<RecordType, (id: string) => Href> = {
  person: (id) => `/people/${id}`,
  project: (id) => `/projects/${id}`,
  task: (id) => `/tasks/${id}`,
  event: (id) => `/events/${id}`,
  calendar: () => '/calendar',
  decision: (id) => `/decisions/${id}`,
  chat: (id) => `/chats/${id}`,
  file: (id) => `/files/${id}`,
};

export function openRecord(type: RecordType, id: string): void {
  router.push(RECORD_HREFS[type](id));
}
