import { createRoom, deleteRoom, updateRoom } from '@sis/contract/school-courses';
import type { SchoolStructure } from '@sis/contract/school-structure';
import { matchesSearch } from '@sis/rules/names';
import DoorOpen from 'lucide-react-native/icons/door-open';
import { type ReactNode, useState } from 'react';
import { useMutation } from '../../../sync/use-mutation.ts';
import { SwitchRow } from '../../../ui/choice-row.tsx';
import { DataTable } from '../../../ui/data-table.tsx';
import { EmptyState } from '../../../ui/empty-state.tsx';
import { FormSheet, useSheetForm } from '../../../ui/form-sheet.tsx';
import { TextField } from '../../../ui/text-field.tsx';
import { AddAction } from '../card-action.tsx';
import { DeleteButton } from '../delete-button.tsx';
import type { StructureListProps } from '../list-section.tsx';
import { useSetupTexts } from '../texts.ts';
import { useSubjectTexts } from './texts.ts';
import { UsageBadge } from './usage-badge.tsx';

const formSchema = updateRoom.input.omit(['id']);

type Room = SchoolStructure['rooms'][number];

/** Edits `room`, or without one adds a room. */
function RoomSheet({ room, onClose }: { room?: Room; onClose: () => void }): ReactNode {
  const t = useSubjectTexts();
  const setup = useSetupTexts();
  const creation = useMutation(createRoom);
  const update = useMutation(updateRoom);
  const form = useSheetForm({
    schema: formSchema,
    initialValues: room ?? { name: '', isArchived: false },
    save: (values) => (room ? update.mutate({ ...values, id: room.id }) : creation.mutate(values)),
    onClose,
  });
  return (
    <FormSheet title={room?.name ?? t('addRoom')} form={form} onClose={onClose}>
      <TextField label={setup('name')} onSubmitEditing={form.submit} {...form.bindField('name')} />
      {room && (
        <SwitchRow
          label={t('archived')}
          hint={t('archiveHint')}
          {...form.bindField('isArchived')}
        />
      )}
      {room && !room.isInUse && <DeleteButton route={deleteRoom} item={room} onDeleted={onClose} />}
    </FormSheet>
  );
}

export function RoomList({ structure, searchText }: StructureListProps): ReactNode {
  const t = useSubjectTexts();
  const [editor, setEditor] = useState<{ room?: Room }>();
  return (
    <>
      <DataTable
        title={t('rooms')}
        action={<AddAction label={t('addRoom')} onPress={() => setEditor({})} />}
        items={structure.rooms.filter(({ name }) => matchesSearch(name, searchText))}
        getKey={({ id }) => id}
        columns={[
          { title: t('room'), renderCell: ({ name }) => name },
          { title: t('state'), flex: 2, renderCell: (room) => <UsageBadge item={room} /> },
        ]}
        getPhoneRow={(room) => ({ title: room.name, trailing: <UsageBadge item={room} /> })}
        onItemPress={(room) => setEditor({ room })}
        emptyState={
          searchText ? undefined : (
            <EmptyState icon={DoorOpen} title={t('noRooms')} message={t('noRoomsHint')} />
          )
        }
      />
      {editor && <RoomSheet room={editor.room} onClose={() => setEditor(undefined)} />}
    </>
  );
}
