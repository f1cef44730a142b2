import type { ReactNode } from 'react';
import { ListSection } from '../list-section.tsx';
import { useSetupTexts } from '../texts.ts';
import { CourseList } from './course-list.tsx';
import { RemovedTeacherBanner } from './removed-teacher-banner.tsx';
import { RoomList } from './room-list.tsx';
import { SubjectList } from './subject-list.tsx';
import { useSubjectTexts } from './texts.ts';

export function SubjectsSection(): ReactNode {
  const t = useSubjectTexts();
  const setup = useSetupTexts();
  return (
    <>
      <RemovedTeacherBanner />
      <ListSection
        lists={[
          { value: 'subjects', label: t('subjects'), List: SubjectList },
          { value: 'courses', label: setup('courses'), List: CourseList },
          { value: 'rooms', label: t('rooms'), List: RoomList },
        ]}
      />
    </>
  );
}
