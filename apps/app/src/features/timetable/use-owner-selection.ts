import { type Directory, listClassStudents } from '@sis/contract/directory';
import { TIMETABLE_VIEWS, type TimetableView } from '@sis/contract/timetable';
import { addDays } from '@sis/rules/dates';
import { useScreenParams } from '../../shell/navigation.ts';
import { useProfile } from '../../shell/profile-context.ts';
import { type Query, useQuery } from '../../sync/use-query.ts';
import type { Option } from '../../ui/option-sheet.tsx';
import { toNamedOption, toPersonOption, useDirectoryOn } from './directory-options.ts';
import { useSelectedWeek } from './use-selected-week.ts';

interface OwnerPicker {
  options: Option<string>[];
  value: string | undefined;
  onChange: (id: string) => void;
}

interface OwnerSelection {
  view: TimetableView;
  selectView: (view: TimetableView) => void;
  pickers: Record<TimetableView, OwnerPicker>;
  directory: Directory | undefined;
  /** The read that supplies the options of the current view. */
  optionsQuery: Query<unknown>;
}

/** Reads from the address whose timetable a member of staff is looking at, and fills in defaults. */
export function useOwnerSelection(): OwnerSelection {
  const { user, homeroomClasses } = useProfile();
  const [params, setParams] = useScreenParams<'Timetable'>();
  const friday = addDays(useSelectedWeek().weekStart, 4);
  const directoryQuery = useDirectoryOn(friday);
  const directory = directoryQuery.data;
  const defaultView = user.role === 'admin' ? 'class' : 'teacher';
  const view = TIMETABLE_VIEWS.find((name) => name === params.view) ?? defaultView;

  /** Until `options` are loaded the preferred id is trusted, so the week loads alongside them. */
  function createPicker(
    pickerView: TimetableView,
    options: Option<string>[] | undefined,
    defaultIds: string[] = [],
  ): OwnerPicker {
    const paramName = `${pickerView}Id` as const;
    const preferredId = [params[paramName], ...defaultIds].find(
      (id) => id !== undefined && (options?.some(({ value }) => value === id) ?? true),
    );
    return {
      options: options ?? [],
      value: preferredId ?? options?.[0]?.value,
      onChange: (id) => setParams({ [paramName]: id }),
    };
  }

  const classPicker = createPicker(
    'class',
    directory?.classes.map(toNamedOption),
    homeroomClasses.map(({ id }) => id),
  );
  const studentsInput =
    view === 'student' && classPicker.value ? { classId: classPicker.value, date: friday } : null;
  const studentsQuery = useQuery(listClassStudents, studentsInput);

  return {
    view,
    selectView: (newView) => setParams({ view: newView }),
    pickers: {
      class: classPicker,
      teacher: createPicker('teacher', directory?.teachers.map(toPersonOption), [user.id]),
      room: createPicker('room', directory?.rooms.map(toNamedOption)),
      student: createPicker('student', studentsQuery.data?.students.map(toPersonOption) ?? []),
    },
    directory,
    optionsQuery: studentsInput ? studentsQuery : directoryQuery,
  };
}
