import type { Directory } from '@sis/contract/directory';
import type { InferType } from '@sis/contract/fields';
import { addLesson, createEntry, type LessonDetail } from '@sis/contract/timetable';
import { isIsoDate } from '@sis/rules/dates';
import { useDraft } from '../../../sync/use-draft.ts';
import { type Form, useForm } from '../../../ui/form.tsx';
import { type ClashCheck, createOneDayRecurrence, useClashCheck } from './use-clash-check.ts';

/** The fields of every form that places a lesson. Each route ignores those it does not declare. */
const placementFormSchema = createEntry.input.concat(addLesson.input);
export type PlacementValues = InferType<typeof placementFormSchema>;

interface PlacementFormOptions {
  draftKey: string;
  directory: Directory;
  isPermanent: boolean;
  initialValues: PlacementValues;
  /** The lesson that is being moved or changed, which cannot clash with itself. */
  original?: LessonDetail;
  onSubmit: (values: PlacementValues) => Promise<void>;
}

export interface PlacementForm {
  form: Form<PlacementValues>;
  clashCheck: ClashCheck;
}

export function usePlacementForm({
  draftKey,
  directory,
  isPermanent,
  initialValues,
  original,
  onSubmit,
}: PlacementFormOptions): PlacementForm {
  const draft = useDraft<PlacementValues>(`timetable/${draftKey}`);
  const form = useForm({ schema: placementFormSchema, initialValues, draft, onSubmit });
  const { courseId, periodId, date, weekday, weekPattern, cycleMask, cycleStartDate } = form.values;
  const recurrence = isPermanent
    ? {
        weekday,
        weekPattern,
        cycleMask,
        cycleStartDate,
        validFrom: date,
        validTo: original?.entry.validTo ?? null,
      }
    : createOneDayRecurrence(date);
  const bookingsInput =
    courseId && isIsoDate(date)
      ? { ...recurrence, courseId, periodId, ignoredEntryId: original?.lesson.entryId }
      : null;
  return { form, clashCheck: useClashCheck(directory, bookingsInput, form.values) };
}
