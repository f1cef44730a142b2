import type { Directory } from '@sis/contract/directory';
import type { ResolvedLesson } from '@sis/contract/lessons';
import type { LessonDetail } from '@sis/contract/timetable';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useCommonTexts } from '../../../i18n/common-texts.ts';
import { getErrorMessage } from '../../../i18n/error-texts.ts';
import { joinParts } from '../../../i18n/join-parts.ts';
import { useIsFetching } from '../../../sync/use-query.ts';
import { Banner } from '../../../ui/banner.tsx';
import { Button } from '../../../ui/button.tsx';
import { type Form, FormError } from '../../../ui/form.tsx';
import { Sheet } from '../../../ui/sheet.tsx';
import { useTimetableLabels } from '../labels.ts';
import { useEditorTexts } from './texts.ts';
import type { ClashCheck } from './use-clash-check.ts';

/** The notice does not scroll, and must leave room for the form on a small phone. */
const MAX_LISTED_CLASHES = 4;

export interface LessonSheetProps {
  detail: LessonDetail;
  directory: Directory;
  onClose: () => void;
  /** `notice` replaces the plain confirmation. */
  onSaved: (notice?: string) => void;
}

function ClashNotice({ clashCheck: { query, messages } }: { clashCheck: ClashCheck }): ReactNode {
  const t = useEditorTexts();
  if (useIsFetching(query)) {
    return <Banner tone="neutral" message={t('checkingClashes')} />;
  }
  if (query.error) {
    return (
      <Banner tone="warning" title={t('clashCheckFailed')} message={getErrorMessage(query.error)} />
    );
  }
  if (messages.length > 0) {
    return (
      <Banner
        tone="warning"
        title={t('clashes', { count: messages.length })}
        message={messages.slice(0, MAX_LISTED_CLASHES).join('\n')}
      />
    );
  }
  return query.data ? <Banner tone="success" icon={CircleCheck} message={t('noClashes')} /> : null;
}

interface EditorSheetProps {
  title: string;
  lesson?: ResolvedLesson;
  form: Pick<Form<never>, 'submit' | 'isSubmitting' | 'error'>;
  clashCheck?: ClashCheck;
  /** Replaces "Save" on the button, and makes it red. */
  destructiveLabel?: string;
  onClose: () => void;
  children: ReactNode;
}

/** The frame of every timetable form. It saves only after the clash check has answered. */
export function EditorSheet({
  title,
  lesson,
  form,
  clashCheck,
  destructiveLabel,
  onClose,
  children,
}: EditorSheetProps): ReactNode {
  const t = useEditorTexts();
  const common = useCommonTexts();
  const { formatSlot } = useTimetableLabels();
  const isCheckingClashes = useIsFetching(clashCheck?.query);
  const saveLabel = clashCheck?.messages.length ? t('saveAnyway') : common('save');
  return (
    <Sheet
      title={title}
      subtitle={
        lesson &&
        joinParts(
          lesson.subjectName,
          lesson.audienceName,
          formatSlot(lesson.date, lesson.period.label),
        )
      }
      onClose={onClose}
      footer={
        <>
          {clashCheck && <ClashNotice clashCheck={clashCheck} />}
          <FormError message={form.error} />
          <Button
            label={destructiveLabel ?? saveLabel}
            tone={destructiveLabel ? 'danger' : 'primary'}
            disabled={isCheckingClashes}
            isBusy={form.isSubmitting}
            onPress={form.submit}
          />
        </>
      }
    >
      {children}
    </Sheet>
  );
}
