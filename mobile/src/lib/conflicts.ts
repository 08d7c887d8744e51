import type { RouteRequest } from '@deskfolk/contract';
import { hasErrorCode } from '@deskfolk/contract';
import { callApi } from './api';
import { requestConfirmation } from './confirmation';
import { i18n } from './i18n';
import { sendMutation } from './mutation';
import { getSessionScope } from './session';

const READ_ROUTE_NAMES = {
  updateProject: 'getProject',
  updateTask: 'getTask',
  updateDecision: 'getDecision',
} as const;

const LONG_TEXT_FIELDS = ['contextNotes', 'description', 'statement'] as const;

type UpdateRouteName = keyof typeof READ_ROUTE_NAMES;
type LongTexts = Partial<Record<(typeof LONG_TEXT_FIELDS)[number], string>>;

function fetchLongTexts(name: UpdateRouteName, id: string): Promise<LongTexts> {
  return callApi(getSessionScope(), READ_ROUTE_NAMES[name], { params: { id } });
}

/**
 * A change to long text carries the `version` that it is based on. On a conflict, shows the other
 * person's text and lets the user overwrite it or keep editing.
 */
export async function updateVersionedRecord<Name extends UpdateRouteName>(
  name: Name,
  { id, version }: { id: string; version: number },
  changes: RouteRequest<Name>['body'],
): Promise<void> {
  const textField = LONG_TEXT_FIELDS.find((field) => field in changes);
  const sendEdit = (baseVersion: number | undefined) =>
    sendMutation<UpdateRouteName>(name, { params: { id }, body: { ...changes, baseVersion } });
  if (!textField) return sendEdit(undefined);

  try {
    await sendEdit(version);
  } catch (error) {
    if (!hasErrorCode(error, 'version_conflict')) throw error;
    const currentTexts = await fetchLongTexts(name, id);
    const shouldOverwrite = await requestConfirmation({
      title: i18n.t('forms.conflictTitle'),
      message: i18n.t('forms.conflictMessage', { text: currentTexts[textField] }),
      confirmLabel: i18n.t('forms.keepMine'),
      cancelLabel: i18n.t('forms.keepEditing'),
      isDestructive: true,
    });
    if (!shouldOverwrite) throw error;
    await sendEdit(undefined);
  }
}
