import {
  type ClassBookOwner,
  listUnrecordedLessons,
  saveClassBookLesson,
} from '@sis/contract/class-book';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactNode, useState } from 'react';
import { useCommonTexts } from '../../i18n/common-texts.ts';
import { QueryView } from '../../sync/query-view.tsx';
import { useQuery } from '../../sync/use-query.ts';
import { usePendingInputs } from '../../sync/use-queued-command.ts';
import { Badge } from '../../ui/badge.tsx';
import { Banner } from '../../ui/banner.tsx';
import { Button } from '../../ui/button.tsx';
import { ListCard, Section } from '../../ui/card.tsx';
import { LessonRow } from './lesson-row.tsx';
import { filterLessonSaves } from './lesson-state.ts';
import { useClassBookTexts } from './texts.ts';

const COLLAPSED_ROW_COUNT = 5;

export function UnrecordedLessons({ owner }: { owner: ClassBookOwner }): ReactNode {
  const t = useClassBookTexts();
  const common = useCommonTexts();
  const query = useQuery(listUnrecordedLessons, owner);
  const pendingSaves = usePendingInputs(saveClassBookLesson);
  const [isExpanded, setIsExpanded] = useState(false);
  const { lessons: listedLessons = [], totalCount = 0 } = query.data ?? {};
  const unlistedCount = totalCount - listedLessons.length;
  const lessons = listedLessons.filter(
    (lesson) => filterLessonSaves(pendingSaves, lesson).length === 0,
  );
  const remainingCount = lessons.length + unlistedCount;
  const isCollapsed = !isExpanded && lessons.length > COLLAPSED_ROW_COUNT;

  function renderLessons(): ReactNode {
    if (remainingCount === 0) {
      return <Banner tone="success" icon={CircleCheck} message={t('allRecorded')} />;
    }
    return (
      <>
        <ListCard>
          {lessons.slice(0, isCollapsed ? COLLAPSED_ROW_COUNT : undefined).map((lesson) => (
            <LessonRow
              key={lesson.entryId + lesson.date}
              isDated
              lesson={{ ...lesson, record: null }}
            />
          ))}
          {isCollapsed && (
            <Button
              variant="plain"
              label={common('showMore')}
              onPress={() => setIsExpanded(true)}
            />
          )}
        </ListCard>
        {!isCollapsed && unlistedCount > 0 && (
          <Banner tone="neutral" message={t('olderUnrecorded')} />
        )}
      </>
    );
  }

  return (
    <Section
      title={t('unrecordedLessons')}
      action={remainingCount > 0 && <Badge tone="warning" label={String(remainingCount)} />}
    >
      <QueryView query={query}>{renderLessons}</QueryView>
    </Section>
  );
}
