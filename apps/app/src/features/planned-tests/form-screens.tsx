import {
  announceTest,
  editPlannedTest,
  getPlannedTest,
  isTestOfLesson,
  listTestLessons,
  type PlannedTest,
  type TestLessons,
} from '@sis/contract/planned-tests';
import type { ReactNode } from 'react';
import { useScreenParams } from '../../shell/navigation.ts';
import { PendingScreen } from '../../shell/pending-screen.tsx';
import { useMutation } from '../../sync/use-mutation.ts';
import { type Query, useQuery } from '../../sync/use-query.ts';
import { TestForm } from './test-form.tsx';
import { usePlannedTestTexts } from './texts.ts';

const NEW_TEST_DETAILS = { title: '', description: '', type: 'test', weight: 5 } as const;

function LoadingScreen({ query }: { query: Query<unknown> }): ReactNode {
  const t = usePlannedTestTexts();
  return <PendingScreen title={t('test')} query={query} />;
}

/** Keeps the test's own lesson selectable after it has started. */
function addTestLesson(course: TestLessons, test: PlannedTest): TestLessons {
  if (!test.lesson || course.lessons.some((lesson) => isTestOfLesson(test, lesson))) {
    return course;
  }
  const { entryId, period } = test.lesson;
  const testLesson = { entryId, date: test.date, periodLabel: period.label };
  return { ...course, lessons: [testLesson, ...course.lessons] };
}

export function NewTestScreen(): ReactNode {
  const [{ courseId, entryId, date }] = useScreenParams<'NewPlannedTest'>();
  const query = useQuery(listTestLessons, { courseId });
  const { mutate } = useMutation(announceTest);
  if (!query.data) {
    return <LoadingScreen query={query} />;
  }
  return (
    <TestForm
      courseId={courseId}
      course={query.data}
      initialValues={{ ...NEW_TEST_DETAILS, entryId, date }}
      onSave={mutate}
    />
  );
}

export function EditTestScreen(): ReactNode {
  const [{ testId }] = useScreenParams<'EditPlannedTest'>();
  const testQuery = useQuery(getPlannedTest, { testId });
  const test = testQuery.data;
  const lessonsQuery = useQuery(listTestLessons, test ? { courseId: test.courseId } : null);
  const { mutate } = useMutation(editPlannedTest);
  if (!test || !lessonsQuery.data) {
    return <LoadingScreen query={test ? lessonsQuery : testQuery} />;
  }
  const { courseId, title, description, type, weight, date, lesson } = test;
  const lessonKey = lesson ? { entryId: lesson.entryId, date } : { entryId: '', date: '' };
  return (
    <TestForm
      courseId={courseId}
      course={addTestLesson(lessonsQuery.data, test)}
      testId={testId}
      initialValues={{ ...lessonKey, title, description, type, weight }}
      onSave={(values) => mutate({ ...values, testId })}
    />
  );
}
