import { type ComponentType, createElement, use } from 'react';

type Screens = typeof import('./screens');

let screens: Screens | undefined;
let pendingImport: Promise<Screens> | undefined;

// One bundle and not one per route: after it has loaded, every screen opens offline.
function importScreens(): Promise<Screens> {
  pendingImport ??= import('./screens').then((imported) => (screens = imported));
  return pendingImport;
}

export async function loadScreens(): Promise<void> {
  await importScreens();
}

export function getScreen(name: keyof Screens): ComponentType {
  return function LazyScreen() {
    return createElement((screens ?? use(importScreens()))[name]);
  };
}
