import { listContacts } from '@sis/contract/messages';
import { AUDIENCE_GROUPS, createAnnouncement } from '@sis/contract/messages-announcements';
import type { Input } from '@sis/contract/route';
import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ReactNode } from 'react';
import { useProfile } from '../../../shell/profile-context.ts';
import { useCurrentSemester } from '../../../shell/school-time.ts';
import { Screen } from '../../../shell/screen.tsx';
import { QueryView } from '../../../sync/query-view.tsx';
import { useDraft } from '../../../sync/use-draft.ts';
import { useMutation } from '../../../sync/use-mutation.ts';
import { useQuery } from '../../../sync/use-query.ts';
import { Button } from '../../../ui/button.tsx';
import { Card } from '../../../ui/card.tsx';
import { ChoiceRow, SwitchRow } from '../../../ui/choice-row.tsx';
import { useConfirm } from '../../../ui/confirm.tsx';
import { FieldFrame } from '../../../ui/field.tsx';
import { type Form, FormError, useForm } from '../../../ui/form.tsx';
import { Stack } from '../../../ui/layout.tsx';
import { SegmentedControl } from '../../../ui/segmented-control.tsx';
import { MultiSelectField } from '../../../ui/select.tsx';
import { TextField } from '../../../ui/text-field.tsx';
import { useMessageTexts } from '../texts.ts';
import { useShowNewConversation } from './use-show-new-conversation.ts';

type AnnouncementForm = Form<Input<typeof createAnnouncement>>;

function AudienceFields({ form }: { form: AnnouncementForm }): ReactNode {
  const t = useMessageTexts();
  const contactsQuery = useQuery(listContacts, {});
  const { classIds, groups } = form.values;
  const labelsByGroup = {
    students: t('students'),
    parents: t('parents'),
    staff: t(classIds ? 'classTeachers' : 'allStaff'),
  };

  return (
    <Card>
      <SegmentedControl
        label={t('audience')}
        options={[
          { value: 'classes', label: t('classes') },
          { value: 'school', label: t('wholeSchool') },
        ]}
        value={classIds ? 'classes' : 'school'}
        onChange={(scope) =>
          form.setValue('classIds', scope === 'school' ? null : (classIds ?? []))
        }
      />
      {classIds && (
        <QueryView query={contactsQuery}>
          {({ classes }) => (
            <MultiSelectField
              {...form.bindField('classIds')}
              label={t('classes')}
              value={classIds}
              options={classes.map(({ id, name }) => ({ value: id, label: name }))}
            />
          )}
        </QueryView>
      )}
      <FieldFrame label={t('audience')} error={form.bindField('groups').error}>
        <Stack gap={0}>
          {AUDIENCE_GROUPS.map((group) => (
            <ChoiceRow
              key={group}
              label={labelsByGroup[group]}
              value={groups.includes(group)}
              onChange={(isChecked) =>
                form.setValue(
                  'groups',
                  isChecked ? [...groups, group] : groups.filter((other) => other !== group),
                )
              }
            />
          ))}
        </Stack>
      </FieldFrame>
    </Card>
  );
}

export function NewAnnouncementScreen(): ReactNode {
  const t = useMessageTexts();
  const confirm = useConfirm();
  const showConversation = useShowNewConversation();
  const { mutate: create } = useMutation(createAnnouncement);
  const { schoolYearId } = useCurrentSemester();
  const ownClasses = useProfile().homeroomClasses.filter(
    (ownClass) => ownClass.schoolYearId === schoolYearId,
  );
  const form = useForm({
    schema: createAnnouncement.input,
    initialValues: {
      title: '',
      body: '',
      classIds: ownClasses.map(({ id }) => id),
      groups: ['students', 'parents'],
      requiresConfirmation: false,
    },
    draft: useDraft<Input<typeof createAnnouncement>>('announcement'),
    onSubmit: (values) => create(values).then(showConversation),
  });

  async function handleSend(): Promise<void> {
    const reachesWholeSchool =
      form.values.classIds === null && createAnnouncement.input.isValidSync(form.values);
    const question = {
      title: t('sendToSchoolQuestion'),
      message: t('sendToSchoolWarning'),
      confirmLabel: t('send'),
    };
    if (!reachesWholeSchool || (await confirm(question))) {
      await form.submit();
    }
  }

  return (
    <Screen
      title={t('newAnnouncement')}
      subtitle={t('announcementNote')}
      footer={
        <Button
          flex={1}
          icon={Megaphone}
          label={t('sendAnnouncement')}
          isBusy={form.isSubmitting}
          onPress={handleSend}
        />
      }
    >
      <AudienceFields form={form} />
      <Card>
        <TextField label={t('subject')} {...form.bindField('title')} />
        <TextField multiline label={t('announcementBody')} {...form.bindField('body')} />
        <SwitchRow
          label={t('requireConfirmation')}
          hint={t('requireConfirmationHint')}
          {...form.bindField('requiresConfirmation')}
        />
      </Card>
      <FormError message={form.error} />
    </Screen>
  );
}
