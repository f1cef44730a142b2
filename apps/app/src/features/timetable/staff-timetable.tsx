import { TIMETABLE_VIEWS } from '@sis/contract/timetable';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useProfile } from '../../shell/profile-context.ts';
import { Screen } from '../../shell/screen.tsx';
import { useTabTexts } from '../../shell/tabs.ts';
import { QueryView } from '../../sync/query-view.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { Row, Stack } from '../../ui/layout.tsx';
import { SegmentedControl } from '../../ui/segmented-control.tsx';
import { SelectPill } from '../../ui/select.tsx';
import { useIsWideLayout } from '../../ui/theme.ts';
import { TeacherAgendaCard } from '../agenda/teacher/teacher-card.tsx';
import { SetupButton } from '../school-setup/setup-button.tsx';
import type { Slot } from './day-row.tsx';
import { AddLessonSheet } from './editor/add-lesson-sheet.tsx';
import { useTimetableTexts } from './texts.ts';
import { useOwnerSelection } from './use-owner-selection.ts';
import { WeekNavigator } from './week-navigator.tsx';
import { useWeekQuery, WeekView } from './week-view.tsx';

export function StaffTimetable(): ReactNode {
  const t = useTimetableTexts();
  const tabTexts = useTabTexts();
  const isWideLayout = useIsWideLayout();
  const { view, selectView, pickers, directory, optionsQuery } = useOwnerSelection();
  const canAddLesson = useProfile().user.role === 'admin' && view !== 'student';
  const ownerId = pickers[view].value;
  const owner = ownerId ? { view, id: ownerId } : null;
  const weekQuery = useWeekQuery(owner);
  const [newLessonSlot, setNewLessonSlot] = useState<Slot | null>(null);

  return (
    <Screen
      title={tabTexts('Timetable')}
      width="wide"
      headerRight={view !== 'student' && <SelectPill label={t(view)} {...pickers[view]} />}
    >
      <TeacherAgendaCard />
      <Stack style={isWideLayout && styles.wideToolbar}>
        <View style={isWideLayout && styles.wideViewPicker}>
          <SegmentedControl
            label={t('view')}
            options={TIMETABLE_VIEWS.map((value) => ({ value, label: t(value) }))}
            value={view}
            onChange={selectView}
          />
        </View>
        {view === 'student' && (
          <Row>
            <View>
              <SelectPill label={t('class')} {...pickers.class} />
            </View>
            <SelectPill label={t('student')} {...pickers.student} />
          </Row>
        )}
        <WeekNavigator cycle={weekQuery.data?.cycle} />
      </Stack>
      {owner ? (
        <QueryView query={weekQuery}>
          {(week) => (
            <WeekView
              week={week}
              weekStart={weekQuery.weekStart}
              owner={owner}
              onAddLesson={canAddLesson ? setNewLessonSlot : undefined}
            />
          )}
        </QueryView>
      ) : (
        <QueryView query={optionsQuery}>
          {() => (
            <EmptyState
              icon={CalendarDays}
              title={t('nothingToChoose')}
              message={t('nothingToChooseMessage')}
              action={<SetupButton />}
            />
          )}
        </QueryView>
      )}
      {newLessonSlot && owner && directory && (
        <AddLessonSheet
          slot={newLessonSlot}
          owner={owner}
          directory={directory}
          cycle={weekQuery.data?.cycle ?? null}
          onClose={() => setNewLessonSlot(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  wideToolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  wideViewPicker: { width: 400 },
});
