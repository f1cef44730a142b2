import { changeGroupMembers, listGroupCandidates } from '@sis/contract/school-classes';
import {
  getSchoolStructure,
  type SchoolStructure,
  type StructureClass,
} from '@sis/contract/school-structure';
import { suggestGroupMembers } from '@sis/rules/group-suggestions';
import Backpack from 'lucide-react-native/icons/backpack';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { type ReactNode, useState } from 'react';
import { useCommonTexts } from '../../../i18n/common-texts.ts';
import { getErrorMessage } from '../../../i18n/error-texts.ts';
import { useNavigator, useScreenParams } from '../../../shell/navigation.ts';
import { Screen } from '../../../shell/screen.tsx';
import { QueryView } from '../../../sync/query-view.tsx';
import { useMutation } from '../../../sync/use-mutation.ts';
import { useQuery } from '../../../sync/use-query.ts';
import { Button } from '../../../ui/button.tsx';
import { EmptyState } from '../../../ui/empty-state.tsx';
import { SelectPill } from '../../../ui/select.tsx';
import { Text } from '../../../ui/text.tsx';
import { showToast } from '../../../ui/toast.tsx';
import { toNamedOption } from '../../timetable/directory-options.ts';
import { useSetupTexts } from '../texts.ts';
import { listClassGroups, listDividedClasses } from './class-groups.ts';
import { MembershipTable } from './membership-table.tsx';
import { MissingScreen } from './missing-screen.tsx';
import { SelectionFooter } from './selection-footer.tsx';
import { useClassTexts } from './texts.ts';
import { useChangeDate } from './use-change-date.ts';
import { useMemberSelection } from './use-member-selection.ts';

interface ClassGroupsEditorProps {
  structure: SchoolStructure;
  /** The classes that have a group, `classId` among them. */
  classes: StructureClass[];
  classId: string;
}

function ClassGroupsEditor({ structure, classes, classId }: ClassGroupsEditorProps): ReactNode {
  const t = useClassTexts();
  const setup = useSetupTexts();
  const common = useCommonTexts();
  const { goBack } = useNavigator();
  const [, setParams] = useScreenParams<'ClassGroups'>();
  const getChangeDate = useChangeDate(structure);
  const { mutate, isPending } = useMutation(changeGroupMembers);
  const [errorMessage, setErrorMessage] = useState<string>();

  const groups = listClassGroups(structure, classId);
  const ownGroups = groups.filter((group) => group.classId === classId);
  // Any group's candidates include the class. Those of a shared group are the whole school.
  const sourceGroup = ownGroups[0] ?? groups[0];
  const query = useQuery(
    listGroupCandidates,
    sourceGroup ? { id: sourceGroup.id, date: structure.date } : null,
  );
  const students = query.data?.students.filter((student) => student.classId === classId) ?? [];
  const selection = useMemberSelection(classId, students);
  const changedGroups = groups.filter(({ id }) => selection.hasChanges(id));
  const hasChanges = changedGroups.length > 0;
  const suggestions = suggestGroupMembers(
    ownGroups.map(({ id, name }) => ({ id, name, memberIds: selection.listSelectedIds(id) })),
    students,
  );
  const nextClass = classes[classes.findIndex(({ id }) => id === classId) + 1];

  async function saveAndContinue(): Promise<void> {
    setErrorMessage(undefined);
    for (const group of changedGroups) {
      try {
        await mutate({
          id: group.id,
          date: getChangeDate(group),
          ...selection.getChanges(group.id),
        });
      } catch (error) {
        setErrorMessage(`${group.name}: ${getErrorMessage(error)}`);
        return;
      }
    }
    selection.discardChoices();
    if (hasChanges) {
      showToast(common('saved'));
    }
    if (nextClass) {
      setParams({ classId: nextClass.id });
    } else {
      goBack();
    }
  }

  return (
    <Screen
      width="wide"
      isScrollable={false}
      title={t('classGroups')}
      headerRight={
        <SelectPill
          label={setup('class')}
          options={classes.map(toNamedOption)}
          value={classId}
          onChange={(id) => setParams({ classId: id })}
        />
      }
      footer={
        <SelectionFooter
          errorMessage={errorMessage}
          hasChanges={hasChanges}
          onDiscard={selection.discardChoices}
        >
          {suggestions.length > 0 && (
            <Button
              flex={1}
              variant="soft"
              icon={ListChecks}
              label={t('suggestMembers')}
              onPress={() => selection.replaceMembers(suggestions)}
            />
          )}
          <Button
            flex={1}
            label={
              nextClass
                ? t(hasChanges ? 'saveAndNext' : 'nextClass')
                : common(hasChanges ? 'save' : 'done')
            }
            isBusy={isPending}
            // Without the students, a stored draft would be discarded unsaved.
            disabled={!query.data}
            onPress={saveAndContinue}
          />
        </SelectionFooter>
      }
    >
      <Text variant="caption" color="muted">
        {t('classGroupsHint')}
      </Text>
      <QueryView query={query}>
        {() =>
          students.length === 0 ? (
            <EmptyState icon={Backpack} title={t('noStudents')} message={t('noStudentsHint')} />
          ) : (
            <MembershipTable
              structure={structure}
              groups={groups}
              students={students}
              selection={selection}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

/** Edits the members of all groups of one class, and then goes on to the next class. */
export function ClassGroupsScreen(): ReactNode {
  const t = useClassTexts();
  const [{ schoolYearId, classId }] = useScreenParams<'ClassGroups'>();
  const query = useQuery(getSchoolStructure, { schoolYearId });
  const classes = query.data ? listDividedClasses(query.data) : [];
  if (!query.data || !classes.some(({ id }) => id === classId)) {
    return <MissingScreen title={t('classGroups')} query={query} />;
  }
  return (
    <ClassGroupsEditor key={classId} structure={query.data} classes={classes} classId={classId} />
  );
}
