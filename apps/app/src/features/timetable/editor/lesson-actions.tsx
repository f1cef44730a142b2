import type { Directory } from '@sis/contract/directory';
import type { LessonDetail } from '@sis/contract/timetable';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import UserPen from 'lucide-react-native/icons/user-pen';
import { type ReactNode, useState } from 'react';
import { useCommonTexts } from '../../../i18n/common-texts.ts';
import { getErrorMessage } from '../../../i18n/error-texts.ts';
import { useNavigator } from '../../../shell/navigation.ts';
import { useProfile } from '../../../shell/profile-context.ts';
import { QueryView } from '../../../sync/query-view.tsx';
import { Banner } from '../../../ui/banner.tsx';
import { Button } from '../../../ui/button.tsx';
import { ListCard, Section } from '../../../ui/card.tsx';
import { IconTile } from '../../../ui/icon.tsx';
import { ListRow } from '../../../ui/list-row.tsx';
import { showToast } from '../../../ui/toast.tsx';
import { useDirectoryOn } from '../directory-options.ts';
import { listLessonMarks } from '../lesson-marks.ts';
import { AddLessonSheet } from './add-lesson-sheet.tsx';
import { EndEntrySheet } from './end-entry-sheet.tsx';
import { CancellationSheet, SubstitutionSheet } from './lesson-change-sheets.tsx';
import { MoveLessonSheet, ReplaceEntrySheet } from './relocation-sheets.tsx';
import { useEditorTexts } from './texts.ts';
import { UndoRow } from './undo-row.tsx';

const ACTIONS = {
  substituteOrRoom: { icon: UserPen, tone: 'warning', Sheet: SubstitutionSheet },
  cancelLesson: { icon: CalendarX, tone: 'danger', Sheet: CancellationSheet },
  moveLesson: { icon: ArrowRightLeft, tone: 'success', Sheet: MoveLessonSheet },
  replaceEntry: { icon: Pencil, tone: 'primary', Sheet: ReplaceEntrySheet },
  endEntry: { icon: Trash, tone: 'danger', Sheet: EndEntrySheet },
} as const;

type ActionName = keyof typeof ACTIONS;

function ActionList({
  detail,
  directory,
}: {
  detail: LessonDetail;
  directory: Directory;
}): ReactNode {
  const t = useEditorTexts();
  const common = useCommonTexts();
  const { goBack } = useNavigator();
  const [openAction, setOpenAction] = useState<ActionName | null>(null);
  const [isAdding, setIsAdding] = useState(false);
  const { lesson, record, cycle } = detail;
  const classId = directory.courses.find(({ id }) => id === lesson.courseId)?.classIds[0];
  const OpenSheet = openAction && ACTIONS[openAction].Sheet;

  function returnToTimetable(notice?: string): void {
    setOpenAction(null);
    showToast(notice ?? common('saved'), notice ? 'info' : 'success');
    goBack();
  }

  function renderAction(name: ActionName, subtitle?: string): ReactNode {
    const { icon, tone } = ACTIONS[name];
    return (
      <ListRow
        leading={<IconTile icon={icon} tone={tone} />}
        title={t(name)}
        subtitle={subtitle}
        onPress={() => setOpenAction(name)}
      />
    );
  }

  return (
    <>
      <Section title={t('oneDay')}>
        <ListCard>
          {!lesson.isCancelled && renderAction('substituteOrRoom')}
          {!lesson.isCancelled && !lesson.isAdded && !record && renderAction('cancelLesson')}
          {!record && renderAction('moveLesson')}
          {listLessonMarks(lesson).length > 0 && (
            <UndoRow detail={detail} onSaved={returnToTimetable} />
          )}
        </ListCard>
      </Section>
      {!lesson.isAdded && (
        <Section title={t('permanent')}>
          <ListCard>
            {renderAction('replaceEntry', t('replaceEntryHint'))}
            {renderAction('endEntry')}
          </ListCard>
        </Section>
      )}
      {classId && (
        <Button
          variant="soft"
          icon={Plus}
          label={t('addToSlot')}
          onPress={() => setIsAdding(true)}
        />
      )}
      {OpenSheet && (
        <OpenSheet
          detail={detail}
          directory={directory}
          onClose={() => setOpenAction(null)}
          onSaved={returnToTimetable}
        />
      )}
      {isAdding && classId && (
        <AddLessonSheet
          slot={lesson}
          owner={{ view: 'class', id: classId }}
          directory={directory}
          cycle={cycle}
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
}

/** What an admin can do with a lesson, for its date or permanently. */
export function LessonActions({ detail }: { detail: LessonDetail }): ReactNode {
  const { lesson } = detail;
  const directoryQuery = useDirectoryOn(lesson.date);
  const semester = useProfile().semesters.find(({ id }) => id === lesson.semesterId);
  if (semester?.state === 'closed') {
    return <Banner tone="neutral" message={getErrorMessage({ code: 'semester_closed' })} />;
  }
  return (
    <QueryView query={directoryQuery}>
      {(directory) => <ActionList detail={detail} directory={directory} />}
    </QueryView>
  );
}
