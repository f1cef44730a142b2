import type { ClassBookOwner } from '@sis/contract/class-book';
import { getDirectory } from '@sis/contract/directory';
import { formatRosterName } from '@sis/rules/names';
import { useScreenParams } from '../../shell/navigation.ts';
import { useProfile } from '../../shell/profile-context.ts';
import { useCurrentSemester } from '../../shell/school-time.ts';
import { useQuery } from '../../sync/use-query.ts';
import type { Option } from '../../ui/option-sheet.tsx';
import { useClassBookTexts } from './texts.ts';

interface OwnerChoice {
  owner: ClassBookOwner;
  /** The id of the chosen class or teacher. */
  ownerId: string;
  options: Option<string>[];
  selectOwner: (ownerId: string) => void;
}

/** Resolves whose class book the tab shows. An admin who does not teach starts with the first class. */
export function useOwnerChoice(): OwnerChoice {
  const t = useClassBookTexts();
  const [params, setParams] = useScreenParams<'ClassBook'>();
  const { user, homeroomClasses } = useProfile();
  const { schoolYearId } = useCurrentSemester();
  const directory = useQuery(getDirectory, user.role === 'admin' ? { schoolYearId } : null).data;
  const classes =
    directory?.classes ??
    homeroomClasses.filter((homeroom) => homeroom.schoolYearId === schoolYearId);
  const colleagues = directory?.teachers.filter(({ id }) => id !== user.id) ?? [];
  const isTeaching =
    directory?.courses.some(({ teacherIds }) => teacherIds.includes(user.id)) ?? true;

  function getOwner(): ClassBookOwner {
    if (params.classId) {
      return { classId: params.classId };
    }
    if (params.teacherId) {
      return params.teacherId === user.id ? {} : { teacherId: params.teacherId };
    }
    return isTeaching ? {} : { classId: classes[0]?.id };
  }

  function selectOwner(ownerId: string): void {
    const isClass = classes.some(({ id }) => id === ownerId);
    setParams({ classId: isClass ? ownerId : undefined, teacherId: isClass ? undefined : ownerId });
  }

  const owner = getOwner();
  return {
    owner,
    ownerId: owner.classId ?? owner.teacherId ?? user.id,
    options: [
      { value: user.id, label: t('ownLessons') },
      ...classes.map(({ id, name }) => ({ value: id, label: name })),
      ...colleagues.map((teacher) => ({ value: teacher.id, label: formatRosterName(teacher) })),
    ],
    selectOwner,
  };
}
