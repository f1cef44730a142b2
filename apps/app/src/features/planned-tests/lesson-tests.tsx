import type { ResolvedLesson } from '@sis/contract/lessons';
import { listLessonTests } from '@sis/contract/planned-tests';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactNode } from 'react';
import { useNavigator } from '../../shell/navigation.ts';
import { useQuery } from '../../sync/use-query.ts';
import { Button } from '../../ui/button.tsx';
import { TestList } from './test-list.tsx';
import { usePlannedTestTexts } from './texts.ts';

/** A lesson's planned test, or for its teacher the button that announces one. */
export function LessonTests({ lesson }: { lesson: ResolvedLesson }): ReactNode {
  const t = usePlannedTestTexts();
  const { navigate } = useNavigator();
  const { courseId, entryId, date } = lesson;
  const { data } = useQuery(listLessonTests, { entryId, date });
  return (
    <>
      <TestList title={t('test')} tests={data?.tests ?? []} />
      {data?.canAnnounce && (
        <Button
          variant="soft"
          icon={PencilLine}
          label={t('announce')}
          onPress={() => navigate('NewPlannedTest', { courseId, entryId, date })}
        />
      )}
    </>
  );
}
