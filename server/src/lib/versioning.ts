import { AppError } from './errors';

export interface Versions {
  version: number;
  /** The version in which the record's long text last changed. */
  textVersion: number;
}

/**
 * Returns the versions after an edit. An edit of long text conflicts only if that text changed
 * after `baseVersion`; changes to other fields in between do not matter.
 */
export function advanceVersions(
  current: Versions,
  edit: { changesText: boolean; baseVersion: number | undefined },
): Versions {
  const version = current.version + 1;
  if (!edit.changesText) return { version, textVersion: current.textVersion };
  if (edit.baseVersion !== undefined && edit.baseVersion < current.textVersion) {
    throw new AppError(
      'version_conflict',
      `The text changed in version ${current.textVersion}, after baseVersion ${edit.baseVersion}.`,
    );
  }
  return { version, textVersion: version };
}
