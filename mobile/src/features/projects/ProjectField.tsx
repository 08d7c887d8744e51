import { FieldRow } from '@/components/form/FieldRow';
import { ValueButton } from '@/components/form/ValueButton';
import { useHasPermission } from '@/hooks/use-portal';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ProjectSheet } from './ProjectSheet';
import { useActiveProjects, useProject } from './queries';

export function ProjectField({ isOptional, isFixed }: { isOptional?: boolean; isFixed?: boolean }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController<{ projectId: string | null }>({ name: 'projectId' });
  const [isOpen, setIsOpen] = useState(false);
  const listedProject = useActiveProjects().data?.find((project) => project.id === field.value);
  const name = (useProject(field.value ?? '').data ?? listedProject)?.name;
  if (!useHasPermission('projects.read')) return null;

  const label = t('fields.projectId');
  const noneLabel = isOptional ? t('projects.none') : undefined;
  if (isFixed) return <FieldRow label={label}>{name ?? ''}</FieldRow>;
  return (
    <FieldRow label={label} error={fieldState.error?.message}>
      <ValueButton
        label={label}
        value={name}
        placeholder={noneLabel ?? t('projects.choose')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ProjectSheet
          title={t('projects.choose')}
          noneLabel={noneLabel}
          onSelect={field.onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldRow>
  );
}
