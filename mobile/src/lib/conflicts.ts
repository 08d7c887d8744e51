import { hasErrorCode } from '@deskfolk/contract';
import { requestConfirmation } from './confirmation';
import { i18n } from './i18n';

interface TextEdit {
  /** The version that the edit started from, or undefined if it changes no long text. */
  baseVersion: number | undefined;
  sendEdit(baseVersion: number | undefined): Promise<void>;
  fetchCurrentText(): Promise<string>;
}

/** On a conflict, shows the other person's text and lets the user overwrite it or keep editing. */
export async function saveTextEdit({
  baseVersion,
  sendEdit,
  fetchCurrentText,
}: TextEdit): Promise<void> {
  try {
    await sendEdit(baseVersion);
  } catch (error) {
    if (!hasErrorCode(error, 'version_conflict')) throw error;
    const shouldOverwrite = await requestConfirmation({
      title: i18n.t('forms.conflictTitle'),
      message: i18n.t('forms.conflictMessage', { text: await fetchCurrentText() }),
      confirmLabel: i18n.t('forms.keepMine'),
      cancelLabel: i18n.t('forms.keepEditing'),
      isDestructive: true,
    });
    if (!shouldOverwrite) throw error;
    await sendEdit(undefined);
  }
}
