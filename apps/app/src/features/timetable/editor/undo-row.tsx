import { type LessonDetail, undoLessonChange } from '@sis/contract/timetable';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useMutation } from '../../../sync/use-mutation.ts';
import { IconTile } from '../../../ui/icon.tsx';
import { ListRow } from '../../../ui/list-row.tsx';
import { useConfirmedAction } from '../../../ui/use-confirmed-action.ts';
import { useEditorTexts } from './texts.ts';

export function UndoRow({
  detail: { lesson, movedFrom },
  onSaved,
}: {
  detail: LessonDetail;
  onSaved: () => void;
}): ReactNode {
  const t = useEditorTexts();
  const runConfirmedAction = useConfirmedAction();
  const { mutate } = useMutation(undoLessonChange);
  const isRemoval = lesson.isAdded && !movedFrom;
  const action = isRemoval ? 'removeLesson' : 'undoChange';

  function undoChange(): Promise<void> {
    return runConfirmedAction({
      label: t(action),
      message: t(`${action}Message`),
      isDestructive: isRemoval,
      async run() {
        await mutate({ entryId: lesson.entryId, date: lesson.date });
        onSaved();
      },
    });
  }

  return (
    <ListRow
      leading={<IconTile icon={Undo2} tone="neutral" />}
      title={t(action)}
      onPress={undoChange}
    />
  );
}
