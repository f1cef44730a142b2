import { changeGroupMembers, listGroupCandidates } from '@sis/contract/school-classes';
import {
  getSchoolStructure,
  type SchoolStructure,
  type StructureGroup,
} from '@sis/contract/school-structure';
import { isIsoDate } from '@sis/rules/dates';
import { type ReactNode, useState } from 'react';
import { useCommonTexts } from '../../../i18n/common-texts.ts';
import { getErrorMessage } from '../../../i18n/error-texts.ts';
import { useNavigator, useScreenParams } from '../../../shell/navigation.ts';
import { Screen } from '../../../shell/screen.tsx';
import { QueryView } from '../../../sync/query-view.tsx';
import { useMutation } from '../../../sync/use-mutation.ts';
import { useQuery } from '../../../sync/use-query.ts';
import { Button } from '../../../ui/button.tsx';
import { Card } from '../../../ui/card.tsx';
import { DateField } from '../../../ui/date-field.tsx';
import { MultiSelectField } from '../../../ui/select.tsx';
import { showToast } from '../../../ui/toast.tsx';
import { toNamedOption } from '../../timetable/directory-options.ts';
import { EditAction } from '../card-action.tsx';
import { getGroupLabel, getGroupSubjectNames } from '../labels.ts';
import { useSetupTexts } from '../texts.ts';
import { GroupSheet } from './group-sheet.tsx';
import { MemberPicker } from './member-picker.tsx';
import { MissingScreen } from './missing-screen.tsx';
import { SelectionFooter } from './selection-footer.tsx';
import { useClassTexts } from './texts.ts';
import { useChangeDate } from './use-change-date.ts';
import { useMemberSelection } from './use-member-selection.ts';

interface GroupEditorProps {
  structure: SchoolStructure;
  group: StructureGroup;
}

function GroupEditor({ structure, group }: GroupEditorProps): ReactNode {
  const t = useClassTexts();
  const setup = useSetupTexts();
  const common = useCommonTexts();
  const { goBack } = useNavigator();
  const getChangeDate = useChangeDate(structure);
  const { mutate, isPending } = useMutation(changeGroupMembers);
  const [date, setDate] = useState(getChangeDate(group));
  const [classIds, setClassIds] = useState(group.classId ? [group.classId] : group.classIds);
  const [isEditing, setIsEditing] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();
  const query = useQuery(listGroupCandidates, isIsoDate(date) ? { id: group.id, date } : null);
  const selection = useMemberSelection(group.id, query.data?.students ?? []);
  const hasChanges = selection.hasChanges(group.id);
  const title = getGroupLabel(structure, group);

  async function saveMembers(): Promise<void> {
    setErrorMessage(undefined);
    try {
      await mutate({ id: group.id, date, ...selection.getChanges(group.id) });
      selection.discardChoices();
      showToast(common('saved'));
      goBack();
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
        <SelectionFooter
          errorMessage={errorMessage}
          hasChanges={hasChanges}
          onDiscard={selection.discardChoices}
        >
          <Button
            flex={1}
            label={common('save')}
            disabled={!hasChanges}
            isBusy={isPending}
            onPress={saveMembers}
          />
        </SelectionFooter>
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
              (student) =>
                classIds.includes(student.classId) || selection.isSelected(group.id, student),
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
