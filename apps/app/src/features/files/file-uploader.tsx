import { MAX_FILE_MEGABYTES, type StoredFile, uploadFile } from '@sis/contract/files';
import Camera from 'lucide-react-native/icons/camera';
import Image from 'lucide-react-native/icons/image';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { type ReactNode, useState } from 'react';
import { getErrorMessage } from '../../i18n/error-texts.ts';
import type { FileSource } from '../../platform/files/types.ts';
import { usePlatform } from '../../platform/platform.ts';
import { Button } from '../../ui/button.tsx';
import { FieldFrame, type FieldProps } from '../../ui/field.tsx';
import { FormError } from '../../ui/form.tsx';
import { Row, Stack } from '../../ui/layout.tsx';
import { ProgressBar } from '../../ui/progress-bar.tsx';
import { Text } from '../../ui/text.tsx';
import { FileRow } from './file-row.tsx';
import { useFileTexts } from './texts.ts';
import { useTransfer } from './use-transfer.ts';

const SOURCE_ICONS = { document: Paperclip, photoLibrary: Image, camera: Camera };

interface FileUploaderProps {
  /** A failed request that it throws is shown under the buttons. */
  onUploaded: (file: StoredFile) => unknown;
  variant?: 'solid' | 'soft';
}

/** Buttons that pick a file or a photo and upload it with progress. */
export function FileUploader({ onUploaded, variant = 'soft' }: FileUploaderProps): ReactNode {
  const t = useFileTexts();
  const { files } = usePlatform();
  const { upload, progress } = useTransfer();
  const [errorMessage, setErrorMessage] = useState<string>();

  async function pickAndUpload(source: FileSource): Promise<void> {
    setErrorMessage(undefined);
    try {
      const file = await files.pickFile(source);
      if (file) {
        await onUploaded(await upload(uploadFile, { name: file.name }, file));
      }
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    }
  }

  if (progress !== null) {
    const label = t('uploading', { percent: Math.round(progress * 100) });
    return (
      <Stack gap={8}>
        <Text color="muted">{label}</Text>
        <ProgressBar label={label} fraction={progress} />
      </Stack>
    );
  }
  return (
    <Stack gap={8}>
      <Row wrap>
        {files.sources.map((source) => (
          <Button
            key={source}
            variant={variant}
            icon={SOURCE_ICONS[source]}
            label={t(source)}
            style={{ flexGrow: 1 }}
            onPress={() => pickAndUpload(source)}
          />
        ))}
      </Row>
      <FormError message={errorMessage} />
    </Stack>
  );
}

/** A form field that holds one optional attachment. */
export function FileField({
  label,
  value,
  onChange,
  error,
  hint,
}: FieldProps<StoredFile | null>): ReactNode {
  const t = useFileTexts();
  const defaultHint = value ? undefined : t('sizeLimit', { megabytes: MAX_FILE_MEGABYTES });
  return (
    <FieldFrame label={label} error={error} hint={hint ?? defaultHint}>
      {value ? (
        <FileRow file={value} onRemove={() => onChange(null)} />
      ) : (
        <FileUploader onUploaded={onChange} />
      )}
    </FieldFrame>
  );
}
