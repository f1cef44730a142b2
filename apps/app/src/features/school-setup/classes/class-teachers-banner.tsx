import { updateClass } from '@sis/contract/school-classes';
import type { SchoolStructure } from '@sis/contract/school-structure';
import { type ReactNode, useState } from 'react';
import { useCommonTexts } from '../../../i18n/common-texts.ts';
import { getErrorMessage } from '../../../i18n/error-texts.ts';
import { useMutation } from '../../../sync/use-mutation.ts';
import { Banner } from '../../../ui/banner.tsx';
import { Button } from '../../../ui/button.tsx';
import { Sheet } from '../../../ui/sheet.tsx';
import { ClassTeacherField } from './class-teacher-field.tsx';
import { useClassTexts } from './texts.ts';

interface ClassTeachersSheetProps {
  structure: SchoolStructure;
  onClose: () => void;
}

function ClassTeachersSheet({ structure, onClose }: ClassTeachersSheetProps): ReactNode {
  const t = useClassTexts();
  const common = useCommonTexts();
  const { mutate } = useMutation(updateClass);
  const [errorsByClass, setErrorsByClass] = useState<Record<string, string | undefined>>({});
  const setError = (classId: string, message?: string): void =>
    setErrorsByClass((errors) => ({ ...errors, [classId]: message }));
  return (
    <Sheet
      title={t('classTeachers')}
      subtitle={t('classTeachersHint')}
      onClose={onClose}
      footer={<Button label={common('done')} onPress={onClose} />}
    >
      {structure.classes.map(({ id, name, yearLevel, classTeacherId }) => (
        <ClassTeacherField
          key={id}
          label={name}
          structure={structure}
          value={classTeacherId}
          error={errorsByClass[id]}
          onChange={(teacherId) =>
            void mutate({ id, name, yearLevel, classTeacherId: teacherId }).then(
              () => setError(id),
              (error) => setError(id, getErrorMessage(error)),
            )
          }
        />
      ))}
    </Sheet>
  );
}

/** Points out classes without a class teacher, and sets the teachers of all classes in one sheet. */
export function ClassTeachersBanner({ structure }: { structure: SchoolStructure }): ReactNode {
  const t = useClassTexts();
  const [isOpen, setIsOpen] = useState(false);
  const count = structure.classes.filter(({ classTeacherId }) => classTeacherId === null).length;
  return (
    <>
      {count > 0 && (
        <Banner
          tone="warning"
          title={t('classesWithoutTeacher', { count })}
          message={t('classesWithoutTeacherHint')}
          action={
            <Button
              variant="card"
              tone="warning"
              label={t('assign')}
              onPress={() => setIsOpen(true)}
            />
          }
        />
      )}
      {isOpen && <ClassTeachersSheet structure={structure} onClose={() => setIsOpen(false)} />}
    </>
  );
}
