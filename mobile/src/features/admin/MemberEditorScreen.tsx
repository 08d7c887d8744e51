import { Button } from '@/components/Button';
import { EditorLoader } from '@/components/form/EditorLoader';
import { EditorScreen } from '@/components/form/EditorScreen';
import { FieldRow } from '@/components/form/FieldRow';
import { FramedField } from '@/components/form/TextFields';
import { useEditorForm } from '@/components/form/use-editor-form';
import { LabelledSegmentedControl } from '@/components/SegmentedControl';
import { Separated } from '@/components/Separated';
import { PersonField } from '@/features/people/PeopleFields';
import { useIdParam } from '@/hooks/use-id-param';
import { useRouteQuery } from '@/hooks/use-route-query';
import { confirmDestructiveAction } from '@/lib/confirmation';
import { sendMutation } from '@/lib/mutation';
import { memberFieldsSchema, type Membership, roleSchema } from '@deskfolk/contract';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { AccessLevelsField } from './AccessLevelsField';
import { ContactFields, contactListSchema } from './ContactFields';
import { DepartmentField } from './DepartmentField';

const memberFormSchema = memberFieldsSchema
  .omit({ contactFields: true })
  .extend({ contacts: contactListSchema });
type MemberForm = z.infer<typeof memberFormSchema>;

function useMember(userId: string) {
  return useRouteQuery('getMember', { params: { userId } });
}

function RoleField() {
  const { t } = useTranslation();
  const { field } = useController<MemberForm, 'role'>({ name: 'role' });
  return (
    <LabelledSegmentedControl
      label={t('fields.role')}
      value={field.value}
      options={roleSchema.options}
      getOptionLabel={(role) => t(`roles.${role}`)}
      onChange={field.onChange}
    />
  );
}

function SuspensionButton({ userId, name }: { userId: string; name: string }) {
  const { t } = useTranslation();
  const isSuspended = useMember(userId).data?.status === 'suspended';
  const setStatus = (status: Membership['status']) =>
    sendMutation('updateMember', { params: { userId }, body: { status } });

  const suspendMember = () =>
    confirmDestructiveAction({
      title: t('members.suspendTitle', { name }),
      message: t('members.suspendMessage'),
      confirmLabel: t('members.suspend'),
      onConfirm: () => setStatus('suspended'),
    });

  return isSuspended ? (
    <Button
      variant="secondary"
      icon="arrow-undo-outline"
      label={t('members.restore')}
      onPress={() => setStatus('active')}
    />
  ) : (
    <Button
      variant="danger"
      icon="ban-outline"
      label={t('members.suspend')}
      onPress={suspendMember}
    />
  );
}

function MemberEditor({ member }: { member: Membership }) {
  const { t } = useTranslation();
  const form = useEditorForm(memberFormSchema, {
    ...member,
    contacts: Object.entries(member.contactFields).map(([label, value]) => ({ label, value })),
  });

  function saveMember(_values: MemberForm, { contacts, ...changes }: Partial<MemberForm>) {
    const contactFields =
      contacts && Object.fromEntries(contacts.map(({ label, value }) => [label, value]));
    return sendMutation('updateMember', {
      params: { userId: member.userId },
      body: { ...changes, contactFields },
    });
  }
  return (
    <EditorScreen title={member.displayName} form={form} onSave={saveMember}>
      <Separated>
        <FieldRow label={t('members.email')}>{member.email}</FieldRow>
        <DepartmentField name="departmentId" label={t('fields.departmentId')} />
        <PersonField name="managerId" label={t('fields.managerId')} />
      </Separated>
      <FramedField name="title" label={t('members.jobTitle')} />
      <ContactFields />
      <RoleField />
      <AccessLevelsField name="permissions" />
      <SuspensionButton userId={member.userId} name={member.displayName} />
    </EditorScreen>
  );
}

export function MemberEditorScreen() {
  return (
    <EditorLoader query={useMember(useIdParam())}>
      {(member) => <MemberEditor member={member} />}
    </EditorLoader>
  );
}
