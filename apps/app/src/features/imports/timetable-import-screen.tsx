import type { StoredFile } from '@sis/contract/files';
import {
  confirmTimetableImport,
  previewTimetableFiles,
  type TimetableFormat,
  type TimetableImportInput,
  type TimetableSummary,
} from '@sis/contract/imports';
import { isIsoDate } from '@sis/rules/dates';
import { type ReactNode, useState } from 'react';
import { joinParts } from '../../i18n/join-parts.ts';
import { getValidationMessage } from '../../i18n/validation-texts.ts';
import { type ScreenParams, useScreenParams } from '../../shell/navigation.ts';
import { useMutation } from '../../sync/use-mutation.ts';
import { Button } from '../../ui/button.tsx';
import { Card, Section } from '../../ui/card.tsx';
import { DateField } from '../../ui/date-field.tsx';
import { FileCard, ImportFrame } from './import-frame.tsx';
import { ClassSelection, TeacherMatching } from './timetable-options.tsx';
import { TimetableSummaryView } from './timetable-summary.tsx';
import { useTimetableImportTexts } from './timetable-texts.ts';
import { UploadButton } from './upload-button.tsx';
import { useImport } from './use-import.ts';

const FORMAT_NAMES: Record<TimetableFormat, string> = {
  'asc-2012': 'aSc Timetables',
  'asc-2008': 'aSc Timetables',
  'bakalari-xml': 'Bakaláři',
  'untis-gpu001': 'Untis',
};

interface ImportDateFieldProps {
  name: 'startDate' | 'cycleStartDate';
  input: TimetableImportInput;
  summary: TimetableSummary | null | undefined;
  onChange: (input: TimetableImportInput) => void;
}

/** Shows the date that the server has chosen until the user picks one. */
function ImportDateField({ name, input, summary, onChange }: ImportDateFieldProps): ReactNode {
  const t = useTimetableImportTexts();
  const chosenDate = input[name];
  const isInvalid = chosenDate !== undefined && !isIsoDate(chosenDate);
  return (
    <DateField
      label={t(name)}
      hint={t(`${name}Hint`)}
      value={chosenDate ?? summary?.[name] ?? ''}
      error={isInvalid ? getValidationMessage('invalid_date') : undefined}
      onChange={(date) => onChange({ ...input, [name]: date })}
    />
  );
}

function TimetableImport({ fileId, fileName }: ScreenParams['TimetableImport']): ReactNode {
  const t = useTimetableImportTexts();
  const [input, setInput] = useState<TimetableImportInput>({
    fileIds: [fileId],
    excludedClasses: [],
    teacherMatches: [],
  });
  const [otherWeekName, setOtherWeekName] = useState<string>();
  const state = useImport(confirmTimetableImport.input.isValidSync(input) ? input : null, {
    requestPreview: useMutation(previewTimetableFiles).mutate,
    requestImport: useMutation(confirmTimetableImport).mutate,
  });
  const { source, summary } = state.preview ?? {};
  const hasCycle = input.cycleStartDate !== undefined || Boolean(summary?.cycleStartDate);

  function addOtherWeek({ id, name }: StoredFile): void {
    setOtherWeekName(name);
    setInput((current) => ({ ...current, fileIds: [fileId, id] }));
  }

  function removeOtherWeek(): void {
    setOtherWeekName(undefined);
    // A class that is left out may have been in the removed file only.
    setInput({ ...input, fileIds: [fileId], excludedClasses: [] });
  }

  const fileCard = (
    <FileCard
      kind="timetable"
      name={[fileName, otherWeekName].filter(Boolean).join(' + ')}
      description={joinParts(
        source && FORMAT_NAMES[source.format],
        source?.loneWeek && t(source.loneWeek),
      )}
    >
      {otherWeekName !== undefined && (
        <Button
          variant="soft"
          tone="neutral"
          label={t('removeOtherWeek')}
          onPress={removeOtherWeek}
        />
      )}
      {otherWeekName === undefined && source?.loneWeek !== undefined && (
        <UploadButton label={t('addOtherWeek')} onUploaded={addOtherWeek} />
      )}
    </FileCard>
  );
  return (
    <ImportFrame
      kind="timetable"
      state={state}
      fileCard={fileCard}
      totals={{
        [t('newLessons')]: summary?.lessons.added.length,
        [t('changedLessons')]: summary?.lessons.changed.length,
        [t('endedLessons')]: summary?.lessons.ended.length,
      }}
      renderSummary={(shownSummary) => (
        <TimetableSummaryView summary={shownSummary} isSaved={state.result !== undefined} />
      )}
    >
      {source && (
        <>
          <Section title={t('validity')}>
            <Card>
              <ImportDateField
                name="startDate"
                input={input}
                summary={summary}
                onChange={setInput}
              />
              {hasCycle && (
                <ImportDateField
                  name="cycleStartDate"
                  input={input}
                  summary={summary}
                  onChange={setInput}
                />
              )}
            </Card>
          </Section>
          {source.teachers.length > 0 && (
            <TeacherMatching
              source={source}
              value={input.teacherMatches}
              onChange={(teacherMatches) => setInput({ ...input, teacherMatches })}
            />
          )}
          <ClassSelection
            source={source}
            value={input.excludedClasses}
            onChange={(excludedClasses) => setInput({ ...input, excludedClasses })}
          />
        </>
      )}
    </ImportFrame>
  );
}

export function TimetableImportScreen(): ReactNode {
  const [params] = useScreenParams<'TimetableImport'>();
  return <TimetableImport key={params.fileId} {...params} />;
}
