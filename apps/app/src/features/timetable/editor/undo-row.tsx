import { type LessonDetail, undoLessonChange } from '@sis/contract/timetable';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useMutation } from '../../../sync/use-mutation.ts';
import { useConfirm } from '../../../ui/confirm.tsx';
import { IconTile } from '../../../ui/icon.tsx';
import { ListRow } from '../../../ui/list-row.tsx';
import { showErrorToast } from '../../../ui/toast.tsx';
import { useEditorTexts } from './texts.ts';

export function UndoRow({
  detail: { lesson, movedFrom },
  onSaved,
}: {
  detail: LessonDetail;
  onSaved: () => void;
}): ReactNode {
  const t = useEditorTexts();
  const confirm = useConfirm();
  const { mutate } = useMutation(undoLessonChange);
  const isRemoval = lesson.isAdded && !movedFrom;
  const action = isRemoval ? 'removeLesson' : 'undoChange';

  async function undoChange(): Promise<void> {
    const isConfirmed = await confirm({
      title: t(action),
      message: t(`${action}Message`),
      confirmLabel: t(action),
      isDestructive: isRemoval,
    });
    if (isConfirmed) {
      await mutate({ entryId: lesson.entryId, date: lesson.date });
      onSaved();
    }
  }

  return (
    <ListRow
      leading={<IconTile icon={Undo2} tone="neutral" />}
      title={t(action)}
      onPress={() => undoChange().catch(showErrorToast)}
    />
  );
}
