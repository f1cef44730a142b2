import type { CourseStudent } from '@sis/contract/grades';
import { EMPTY_MARK } from '@sis/rules/grades';
import { formatRosterName } from '@sis/rules/names';
import { type ReactNode, useRef, useState } from 'react';
import { useCommonTexts } from '../../../i18n/common-texts.ts';
import { useProfile } from '../../../shell/profile-context.ts';
import { Button } from '../../../ui/button.tsx';
import { ListCard } from '../../../ui/card.tsx';
import { Row } from '../../../ui/layout.tsx';
import { Sheet } from '../../../ui/sheet.tsx';
import { Text } from '../../../ui/text.tsx';
import { useStableCallback } from '../../../use-stable-callback.ts';
import { MarkFields } from './mark-fields.tsx';
import type { InputHandle } from './roster-inputs.tsx';
import { RosterRow } from './roster-row.tsx';
import { useEntryTexts } from './texts.ts';
import { useAbsentStudentIds } from './use-absent-student-ids.ts';
import type { Entry } from './use-entry-form.ts';

interface RosterProps {
  entry: Entry;
  students: CourseStudent[];
  isPointsMode: boolean;
}

export function Roster({ entry, students, isPointsMode }: RosterProps): ReactNode {
  const t = useEntryTexts();
  const common = useCommonTexts();
  const { school } = useProfile();
  const absentStudentIds = useAbsentStudentIds();
  const [openStudent, setOpenStudent] = useState<CourseStudent | null>(null);
  const pointsInputsRef = useRef<(InputHandle | null)[]>([]);
  const setMark = useStableCallback(entry.setMark);

  function clearMark(student: CourseStudent): void {
    setMark(student, EMPTY_MARK);
    setOpenStudent(null);
  }

  return (
    <>
      {school.allowsMinusMarks && !isPointsMode && (
        <Text variant="caption" color="muted" align="center">
          {t('minusHint')}
        </Text>
      )}
      <ListCard>
        {students.map((student, index) => (
          <RosterRow
            key={student.id}
            {...entry.getMark(student.id)}
            student={student}
            index={index}
            error={entry.getMarkError(student.id)}
            isAbsent={absentStudentIds.has(student.id)}
            isPointsMode={isPointsMode}
            pointsInputsRef={pointsInputsRef}
            onChange={setMark}
            onOpen={setOpenStudent}
          />
        ))}
      </ListCard>
      {openStudent && (
        <Sheet
          title={formatRosterName(openStudent)}
          onClose={() => setOpenStudent(null)}
          footer={
            <Row align="stretch">
              <Button
                flex={1}
                variant="soft"
                tone="neutral"
                label={t('clearMark')}
                onPress={() => clearMark(openStudent)}
              />
              <Button flex={1} label={common('done')} onPress={() => setOpenStudent(null)} />
            </Row>
          }
        >
          <MarkFields
            entry={entry}
            student={openStudent}
            hasPoints={isPointsMode || entry.form.values.maxPoints !== null}
          />
        </Sheet>
      )}
    </>
  );
}
