import { EditorLoader } from '@/components/form/EditorLoader';
import { EditorScreen } from '@/components/form/EditorScreen';
import { useEditorForm } from '@/components/form/use-editor-form';
import { useIdParam } from '@/hooks/use-id-param';
import { type Decision } from '@deskfolk/contract';
import { useTranslation } from 'react-i18next';
import { DecisionFormFields, decisionFormSchema } from './DecisionFormFields';
import { updateDecision, useDecision } from './queries';

function DecisionEditor({ decision }: { decision: Decision }) {
  const { t } = useTranslation();
  const form = useEditorForm(decisionFormSchema, decision);
  return (
    <EditorScreen
      title={t('decisions.edit')}
      form={form}
      onSave={(_values, changes) => updateDecision(decision, changes)}
    >
      <DecisionFormFields isNew={false} />
    </EditorScreen>
  );
}

export function DecisionEditorScreen() {
  return (
    <EditorLoader query={useDecision(useIdParam())}>
      {(decision) => <DecisionEditor decision={decision} />}
    </EditorLoader>
  );
}
