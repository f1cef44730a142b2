import { changeGroupMembers, listGroupCandidates } from '@sis/contract/school-classes';
import {
  getSchoolStructure,
  type SchoolStructure,
  type StructureGroup,
} from '@sis/contract/school-structure';
import { isIsoDate, type IsoDate } from '@sis/rules/dates';
import { type ReactNode, useState } from 'react';
import { useCommonTexts } from '../../../i18n/common-texts.ts';
import { getErrorMessage } from '../../../i18n/error-texts.ts';
import { useNavigator, useScreenParams } from '../../../shell/navigation.ts';
import { useProfile } from '../../../shell/profile-context.ts';
import { Screen } from '../../../shell/screen.tsx';
import { QueryView } from '../../../sync/query-view.tsx';
import { useMutation } from '../../../sync/use-mutation.ts';
import { useQuery } from '../../../sync/use-query.ts';
import { Button } from '../../../ui/button.tsx';
import { Card } from '../../../ui/card.tsx';
import { DateField } from '../../../ui/date-field.tsx';
import { FormError } from '../../../ui/form.tsx';
import { Row, Stack } from '../../../ui/layout.tsx';
import { MultiSelectField } from '../../../ui/select.tsx';
import { Text } from '../../../ui/text.tsx';
import { showToast } from '../../../ui/toast.tsx';
import { toNamedOption } from '../../timetable/directory-options.ts';
import { EditAction } from '../card-action.tsx';
import { getGroupLabel, getGroupSubjectNames } from '../labels.ts';
import { useSetupTexts } from '../texts.ts';
import { GroupSheet } from './group-sheet.tsx';
import { MemberPicker } from './member-picker.tsx';
import { MissingScreen } from './missing-screen.tsx';
import { useClassTexts } from './texts.ts';
import { useMemberSelection } from './use-member-selection.ts';

interface GroupEditorProps {
  structure: SchoolStructure;
  group: StructureGroup;
}

/** A first fill reaches back as far as it can, so that lessons already held get their roster. */
function useInitialDate({ structure, group }: GroupEditorProps): IsoDate {
  const firstOpenSemester = useProfile().semesters.find(
    ({ schoolYearId, state }) => schoolYearId === structure.year.id && state === 'open',
  );
  return firstOpenSemester && !group.hasEverHadMembers
    ? firstOpenSemester.startDate
    : structure.date;
}

function GroupEditor({ structure, group }: GroupEditorProps): ReactNode {
  const t = useClassTexts();
  const setup = useSetupTexts();
  const common = useCommonTexts();
  const { goBack } = useNavigator();
  const [, setParams] = useScreenParams<'GroupSetup'>();
  const { mutate, isPending } = useMutation(changeGroupMembers);
  const [date, setDate] = useState(useInitialDate({ structure, group }));
  const [classIds, setClassIds] = useState(group.classId ? [group.classId] : group.classIds);
  const [isEditing, setIsEditing] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();
  const query = useQuery(listGroupCandidates, isIsoDate(date) ? { id: group.id, date } : null);
  const selection = useMemberSelection(group.id, query.data?.students ?? []);
  const { addedIds, removedIds } = selection;
  const hasChanges = addedIds.length + removedIds.length > 0;
  const canSave = hasChanges && !isPending;
  const nextEmptyGroup = structure.groups.find(
    ({ id, memberCount }) => memberCount === 0 && id !== group.id,
  );
  const title = getGroupLabel(structure, group);

  async function saveMembers(onSaved: () => void): Promise<void> {
    setErrorMessage(undefined);
    try {
      await mutate({ id: group.id, date, addedIds, removedIds });
      selection.discardChoices();
      showToast(common('saved'));
      onSaved();
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    }
  }

  return (
    <Screen
      title={title}
      subtitle={getGroupSubjectNames(structure, group) || t('group')}
      headerRight={<EditAction title={title} onPress={() => setIsEditing(true)} />}
      footer={
        <Stack flex={1} gap={8}>
          <FormError message={errorMessage} />
          {hasChanges && (
            <Row justify="space-between">
              <Text color="muted">{t('unsavedChanges')}</Text>
              <Button
                variant="plain"
                label={t('discardChanges')}
                onPress={selection.discardChoices}
              />
            </Row>
          )}
          <Row>
            <Button
              flex={1}
              variant={nextEmptyGroup ? 'soft' : 'solid'}
              label={common('save')}
              disabled={!canSave}
              onPress={() => saveMembers(goBack)}
            />
            {nextEmptyGroup && (
              <Button
                flex={1}
                label={t('saveAndNext')}
                disabled={!canSave}
                onPress={() => saveMembers(() => setParams({ groupId: nextEmptyGroup.id }))}
              />
            )}
          </Row>
        </Stack>
      }
    >
      <Card>
        <DateField
          label={setup('changeDate')}
          minDate={structure.year.startDate}
          maxDate={structure.year.endDate}
          value={date}
          onChange={setDate}
        />
        {group.classId === null && (
          <MultiSelectField
            label={setup('classes')}
            options={structure.classes.map(toNamedOption)}
            value={classIds}
            onChange={setClassIds}
          />
        )}
      </Card>
      <QueryView query={query}>
        {({ students }) => (
          <MemberPicker
            structure={structure}
            group={group}
            students={students.filter(
              (student) => classIds.includes(student.classId) || selection.isSelected(student),
            )}
            selection={selection}
          />
        )}
      </QueryView>
      {isEditing && (
        <GroupSheet structure={structure} group={group} onClose={() => setIsEditing(false)} />
      )}
    </Screen>
  );
}

export function GroupScreen(): ReactNode {
  const t = useClassTexts();
  const [{ schoolYearId, groupId }] = useScreenParams<'GroupSetup'>();
  const query = useQuery(getSchoolStructure, { schoolYearId });
  const group = query.data?.groups.find(({ id }) => id === groupId);
  if (!query.data || !group) {
    return <MissingScreen title={t('group')} query={query} />;
  }
  return <GroupEditor key={group.id} structure={query.data} group={group} />;
}
