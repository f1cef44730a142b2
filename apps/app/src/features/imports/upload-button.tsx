import { type StoredFile, uploadFile } from '@sis/contract/files';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactNode } from 'react';
import { usePlatform } from '../../platform/platform.ts';
import { useNavigator } from '../../shell/navigation.ts';
import { Button } from '../../ui/button.tsx';
import { showErrorToast } from '../../ui/toast.tsx';
import { useFileTexts } from '../files/texts.ts';
import { useTransfer } from '../files/use-transfer.ts';

const IMPORT_SCREENS = { people: 'PeopleImport', timetable: 'TimetableImport' } as const;
export type ImportKind = keyof typeof IMPORT_SCREENS;

interface UploadButtonProps {
  label: string;
  variant?: 'solid' | 'soft';
  onUploaded: (file: StoredFile) => void;
}

/** Picks a document and uploads it. */
export function UploadButton({
  label,
  variant = 'soft',
  onUploaded,
}: UploadButtonProps): ReactNode {
  const fileTexts = useFileTexts();
  const { files } = usePlatform();
  const { upload, progress } = useTransfer();

  async function pickAndUpload(): Promise<void> {
    const file = await files.pickFile('document');
    if (file) {
      onUploaded(await upload(uploadFile, { name: file.name }, file));
    }
  }

  return (
    <Button
      variant={variant}
      icon={Upload}
      label={
        progress === null ? label : fileTexts('uploading', { percent: Math.round(progress * 100) })
      }
      isBusy={progress !== null}
      style={{ flexGrow: 1 }}
      onPress={() => pickAndUpload().catch(showErrorToast)}
    />
  );
}

/** Uploads a file and opens its preview. */
export function StartImportButton({
  kind,
  ...props
}: Omit<UploadButtonProps, 'onUploaded'> & { kind: ImportKind }): ReactNode {
  const { navigate } = useNavigator();
  return (
    <UploadButton
      {...props}
      onUploaded={({ id, name }) => navigate(IMPORT_SCREENS[kind], { fileId: id, fileName: name })}
    />
  );
}
