import {
  type ClassBookLesson,
  lessonNumberField,
  saveClassBookLesson,
} from '@sis/contract/class-book';
import { formatRosterName } from '@sis/rules/names';
import { useEffect, useState } from 'react';
import { joinParts } from '../../i18n/join-parts.ts';
import { getValidationMessage } from '../../i18n/validation-texts.ts';
import { useDraft } from '../../sync/use-draft.ts';
import { useQueuedCommand } from '../../sync/use-queued-command.ts';
import { showErrorToast, showToast } from '../../ui/toast.tsx';
import { useStatusLabel } from '../attendance/status.tsx';
import { formatLessonTitle, useLessonTime } from './lesson-labels.ts';
import {
  buildSave,
  getDraftKey,
  hasChanges,
  type LessonDraft,
  pruneDraft,
} from './lesson-state.ts';
import { useClassBookTexts } from './texts.ts';

export interface LessonEditor {
  draft: LessonDraft;
  numberError: string | undefined;
  isSaving: boolean;
  setDraft: (draft: LessonDraft) => void;
  discardDraft: () => void;
  saveLesson: () => Promise<void>;
}

export function useLessonEditor(record: ClassBookLesson): LessonEditor {
  const t = useClassBookTexts();
  const formatStatus = useStatusLabel();
  const formatLessonTime = useLessonTime();
  const storedDraft = useDraft<LessonDraft>(getDraftKey(record.lesson));
  const submitSave = useQueuedCommand(saveClassBookLesson);
  const [isSaving, setIsSaving] = useState(false);
  const draft = pruneDraft(storedDraft.value ?? { marks: [] }, record);
  const numberError = lessonNumberField.isValidSync(draft.number ?? null)
    ? undefined
    : getValidationMessage('invalid');

  // A draft that the record has caught up with would otherwise stay listed as unsaved.
  const isDraftObsolete = storedDraft.value !== undefined && !hasChanges(draft) && !isSaving;
  useEffect(() => {
    if (isDraftObsolete) {
      storedDraft.discard();
    }
  }, [isDraftObsolete, storedDraft]);

  function setDraft(newDraft: LessonDraft): void {
    // The draft is discarded when the running save ends, which would lose this change.
    if (!isSaving) {
      storedDraft.save(newDraft);
    }
  }

  /** Names everything that the teacher would have to enter again if the save were refused. */
  function describeDraft(): string {
    const markTexts = record.students.map((student) => {
      const mark = draft.marks.find(({ studentId }) => studentId === student.id);
      return mark && `${formatRosterName(student)}: ${formatStatus(mark)}`;
    });
    return joinParts(formatLessonTime(record.lesson), draft.topic, ...markTexts);
  }

  async function saveLesson(): Promise<void> {
    if (numberError) {
      showToast(`${t('lessonNumber')}: ${numberError}`, 'error');
      return;
    }
    setIsSaving(true);
    try {
      const summary = { title: formatLessonTitle(record.lesson), details: describeDraft() };
      const outcome = await submitSave(buildSave(record, draft), summary);
      storedDraft.discard();
      showToast(t(outcome === 'sent' ? 'sent' : 'queued'));
    } catch (error) {
      showErrorToast(error);
    } finally {
      setIsSaving(false);
    }
  }

  return { draft, numberError, isSaving, setDraft, discardDraft: storedDraft.discard, saveLesson };
}
