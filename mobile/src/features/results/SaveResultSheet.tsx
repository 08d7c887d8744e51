import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { QueryView } from '@/components/QueryView';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { SupportingText } from '@/components/Text';
import { ProjectChoices } from '@/features/projects/ProjectSheet';
import { useProject } from '@/features/projects/queries';
import { useNames } from '@/hooks/use-names';
import { useRouteQuery } from '@/hooks/use-route-query';
import { sendMutation } from '@/lib/mutation';
import { joinDetails } from '@/lib/text';
import { showToast } from '@/lib/toast';
import type { Project } from '@deskfolk/contract';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

interface SaveResultSheetProps {
  runId: string;
  chatProjectId: string | null;
  onClose(): void;
}

function SaveConfirmation({
  project,
  runId,
  onClose,
}: {
  project: Project;
  runId: string;
  onClose(): void;
}) {
  const { t } = useTranslation();
  const params = { id: project.id };
  const preview = useRouteQuery('previewResult', { params, query: { runId } });
  const getName = useNames(preview.data?.viewerIds ?? []);

  async function saveResult(): Promise<void> {
    const { id } = await sendMutation('saveResult', { params, body: { runId } });
    onClose();
    showToast({
      message: t('results.saved', { name: project.name }),
      action: { label: t('common.open'), onPress: () => router.push(`/results/${id}`) },
    });
  }

  return (
    <QueryView query={preview}>
      {({ viewerIds, hiddenSources, isSaved }) => (
        <>
          <SupportingText>
            {t('results.viewers', { names: viewerIds.map(getName).join(', ') })}
          </SupportingText>
          {hiddenSources.length > 0 && (
            <Notice
              icon="eye-off"
              tone="warning"
              title={t('results.hiddenSources')}
              message={joinDetails(...hiddenSources.map((source) => source.title))}
            />
          )}
          <Button
            icon="bookmark"
            label={isSaved ? t('results.saved', { name: project.name }) : t('common.save')}
            isDisabled={isSaved}
            onPress={saveResult}
          />
        </>
      )}
    </QueryView>
  );
}

export function SaveResultSheet({ runId, chatProjectId, onClose }: SaveResultSheetProps) {
  const { t } = useTranslation();

  const [projectId, setProjectId] = useState(chatProjectId);
  const project = useProject(projectId ?? '').data;

  return (
    <Sheet title={t('results.save')} onClose={onClose}>
      {project?.canEdit ? (
        <>
          <Row
            leading={<Avatar name={project.name} />}
            title={project.name}
            trailing={
              <Button
                variant="link"
                label={t('common.change')}
                onPress={() => setProjectId(null)}
              />
            }
          />
          <SaveConfirmation project={project} runId={runId} onClose={onClose} />
        </>
      ) : (
        <ProjectChoices onSelect={setProjectId} />
      )}
    </Sheet>
  );
}
