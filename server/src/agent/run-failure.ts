import { removeUnstorableCharacters, type RunErrorCode } from '@deskfolk/contract';
import { truncateText } from '../lib/text';

const MAX_MESSAGE_LENGTH = 500;

/** Ends a run as `failed`. The message can quote a provider, so it is made safe to store. */
export class RunFailure extends Error {
  constructor(
    readonly code: RunErrorCode,
    message: string,
  ) {
    super(truncateText(removeUnstorableCharacters(message), MAX_MESSAGE_LENGTH));
  }
}
