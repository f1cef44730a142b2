import { getLessonDetail } from '@sis/contract/timetable';
import BookOpen from 'lucide-react-native/icons/book-open';
import { lazy, type ReactNode, Suspense } from 'react';
import { useNavigator, useScreenParams } from '../../shell/navigation.ts';
import { useProfile } from '../../shell/profile-context.ts';
import { Screen } from '../../shell/screen.tsx';
import { QueryView } from '../../sync/query-view.tsx';
import { useQuery } from '../../sync/use-query.ts';
import { Button } from '../../ui/button.tsx';
import { useTimetableLabels } from './labels.ts';
import { LessonFacts } from './lesson-facts.tsx';
import { useTimetableTexts } from './texts.ts';

const LessonActions = lazy(async () => ({
  default: (await import('./staff-bundle.ts')).LessonActions,
}));

export function LessonDetailScreen(): ReactNode {
  const t = useTimetableTexts();
  const { navigate } = useNavigator();
  const { formatSlot } = useTimetableLabels();
  const isAdmin = useProfile().user.role === 'admin';
  const [{ entryId, date }] = useScreenParams<'LessonDetail'>();
  const query = useQuery(getLessonDetail, { entryId, date });
  const lesson = query.data?.lesson;

  return (
    <Screen
      title={lesson?.subjectName ?? t('lesson')}
      subtitle={lesson && formatSlot(lesson.date, lesson.period.label)}
      footer={
        query.data?.canKeepClassBook && (
          <Button
            flex={1}
            icon={BookOpen}
            label={t('openClassBook')}
            onPress={() => navigate('ClassBookLesson', { entryId, date })}
          />
        )
      }
    >
      <QueryView query={query}>
        {(detail) => (
          <>
            <LessonFacts detail={detail} />
            {isAdmin && (
              <Suspense>
                <LessonActions detail={detail} />
              </Suspense>
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
