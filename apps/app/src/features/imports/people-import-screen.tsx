import { confirmPeopleImport, previewPeopleFile } from '@sis/contract/imports';
import type { Input } from '@sis/contract/route';
import { type ReactNode, useState } from 'react';
import { useCommonTexts } from '../../i18n/common-texts.ts';
import { type ScreenParams, useScreenParams } from '../../shell/navigation.ts';
import { useProfile } from '../../shell/profile-context.ts';
import { useToday } from '../../shell/school-time.ts';
import { useMutation } from '../../sync/use-mutation.ts';
import type { Option } from '../../ui/option-sheet.tsx';
import { SelectPill } from '../../ui/select.tsx';
import { ColumnEditor } from './column-editor.tsx';
import { FileCard, ImportFrame } from './import-frame.tsx';
import { PeopleSummaryView } from './people-summary.tsx';
import { useImportTexts } from './texts.ts';
import { useImport } from './use-import.ts';

/** Lists the school years whose teaching has not ended. The first is the server's default. */
function useSchoolYearOptions(): Option<string>[] {
  const today = useToday();
  return useProfile()
    .semesters.filter(({ number, endDate }) => number === 2 && endDate >= today)
    .map(({ schoolYearId, schoolYearName }) => ({ value: schoolYearId, label: schoolYearName }));
}

function PeopleImport({ fileId, fileName }: ScreenParams['PeopleImport']): ReactNode {
  const t = useImportTexts();
  const common = useCommonTexts();
  const schoolYearOptions = useSchoolYearOptions();
  const [input, setInput] = useState<Input<typeof previewPeopleFile>>({ fileId, corrections: [] });
  const state = useImport(input, {
    requestPreview: useMutation(previewPeopleFile).mutate,
    requestImport: useMutation(confirmPeopleImport).mutate,
  });
  const summary = state.preview?.summary;

  const fileCard = (
    <FileCard kind="people" name={fileName}>
      {schoolYearOptions.length > 1 && (
        <SelectPill
          label={common('schoolYear')}
          options={schoolYearOptions}
          value={input.schoolYearId ?? schoolYearOptions[0]?.value}
          onChange={(schoolYearId) => setInput({ ...input, schoolYearId })}
        />
      )}
    </FileCard>
  );
  return (
    <ImportFrame
      kind="people"
      state={state}
      fileCard={fileCard}
      totals={{
        [t('newStudents')]: summary?.added.students.length,
        [t('newParents')]: summary?.added.parents.length,
        [t('newTeachers')]: summary?.added.teachers.length,
        [t('changes')]: summary?.changed.length,
      }}
      renderSummary={(summary) => <PeopleSummaryView summary={summary} />}
    >
      <ColumnEditor
        sheets={state.preview?.sheets ?? []}
        refusedSheetName={state.preview?.refusal?.sheet}
        corrections={input.corrections}
        onChange={(corrections) => setInput({ ...input, corrections })}
      />
    </ImportFrame>
  );
}

export function PeopleImportScreen(): ReactNode {
  const [params] = useScreenParams<'PeopleImport'>();
  return <PeopleImport key={params.fileId} {...params} />;
}
