import { getLessonDetail } from '@sis/contract/timetable';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { createLazyComponent } from '../../shell/lazy-component.tsx';
import { useNavigator, useScreenParams } from '../../shell/navigation.ts';
import { useProfile } from '../../shell/profile-context.ts';
import { Screen } from '../../shell/screen.tsx';
import { QueryView } from '../../sync/query-view.tsx';
import { useQuery } from '../../sync/use-query.ts';
import { Button } from '../../ui/button.tsx';
import { Section } from '../../ui/card.tsx';
import { Stack } from '../../ui/layout.tsx';
import { useIsWideLayout } from '../../ui/theme.ts';
import { LessonTests } from '../planned-tests/lesson-tests.tsx';
import { useTimetableLabels } from './labels.ts';
import { LessonFacts } from './lesson-facts.tsx';
import { useTimetableTexts } from './texts.ts';

const LessonActions = createLazyComponent(
  async () => (await import('./staff-bundle.ts')).LessonActions,
);

export function LessonDetailScreen(): ReactNode {
  const t = useTimetableTexts();
  const { navigate } = useNavigator();
  const { formatSlot } = useTimetableLabels();
  const isAdmin = useProfile().user.role === 'admin';
  const hasTwoColumns = useIsWideLayout() && isAdmin;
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
          <Stack style={hasTwoColumns && styles.columns}>
            <Stack style={hasTwoColumns && styles.column}>
              {hasTwoColumns ? (
                <Section title={t('lesson')}>
                  <LessonFacts detail={detail} />
                </Section>
              ) : (
                <LessonFacts detail={detail} />
              )}
              <LessonTests lesson={detail.lesson} />
            </Stack>
            {isAdmin && (
              <Stack style={hasTwoColumns && styles.column}>
                <LessonActions detail={detail} />
              </Stack>
            )}
          </Stack>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row' },
  column: { flex: 1 },
});
