import type { ComponentType } from 'react';
import * as screens from './screens';

/** A phone build is one bundle, so there is nothing to load. */
export async function loadScreens(): Promise<void> {}

export function getScreen(name: keyof typeof screens): ComponentType {
  return screens[name];
}
