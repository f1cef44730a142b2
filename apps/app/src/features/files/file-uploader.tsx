import { MAX_FILE_MEGABYTES, type StoredFile, uploadFile } from '@sis/contract/files';
import Camera from 'lucide-react-native/icons/camera';
import Image from 'lucide-react-native/icons/image';
import Paperclip from 'lucide-react-native/icons/paperclip';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useCommonTexts } from '../../i18n/common-texts.ts';
import { getErrorMessage } from '../../i18n/error-texts.ts';
import type { FileSource, PickedFile } from '../../platform/files/types.ts';
import { usePlatform } from '../../platform/platform.ts';
import type { RequestFailure } from '../../session/http-client.ts';
import { useFooterLock } from '../../shell/footer-lock.ts';
import { Button, IconButton } from '../../ui/button.tsx';
import { FieldFrame, type FieldProps } from '../../ui/field.tsx';
import { FormError } from '../../ui/form.tsx';
import { Row, Stack } from '../../ui/layout.tsx';
import { ProgressBar } from '../../ui/progress-bar.tsx';
import { Text } from '../../ui/text.tsx';
import { FileRow } from './file-row.tsx';
import { useFileTexts } from './texts.ts';
import { TRANSFER_CANCELLED, useTransfer } from './use-transfer.ts';

const SOURCE_ICONS = { document: Paperclip, photoLibrary: Image, camera: Camera };

interface FileUploaderProps {
  /** A failed request that it throws is shown under the buttons. */
  onUploaded: (file: StoredFile) => unknown;
  onBusyChange?: (isBusy: boolean) => void;
  variant?: 'solid' | 'soft';
}

/** Buttons that pick a file or a photo and upload it with progress. The screen's footer waits. */
export function FileUploader({
  onUploaded,
  onBusyChange,
  variant = 'soft',
}: FileUploaderProps): ReactNode {
  const t = useFileTexts();
  const common = useCommonTexts();
  const { files } = usePlatform();
  const { upload, cancelTransfer, progress } = useTransfer();
  const [activeFile, setActiveFile] = useState<PickedFile>();
  // Keeps the file for a retry, because a photo from the camera cannot be picked again.
  const [failure, setFailure] = useState<{ message: string; retryFile?: PickedFile }>();
  useFooterLock(activeFile ? t('waitingForUpload') : null);

  async function uploadPickedFile(file: PickedFile): Promise<void> {
    setFailure(undefined);
    setActiveFile(file);
    onBusyChange?.(true);
    try {
      await onUploaded(await upload(uploadFile, { name: file.name }, file));
    } catch (error) {
      if (error !== TRANSFER_CANCELLED) {
        const { status } = error as RequestFailure;
        const isTransient = status === 0 || status >= 500;
        setFailure({ message: getErrorMessage(error), retryFile: isTransient ? file : undefined });
      }
    } finally {
      setActiveFile(undefined);
      onBusyChange?.(false);
    }
  }

  async function pickAndUpload(source: FileSource): Promise<void> {
    try {
      const file = await files.pickFile(source);
      if (file) {
        await uploadPickedFile(file);
      }
    } catch (error) {
      setFailure({ message: getErrorMessage(error) });
    }
  }

  if (activeFile) {
    const fraction = progress ?? 1;
    const label = t('uploading', { percent: Math.round(fraction * 100) });
    return (
      <Row>
        <Stack flex={1} gap={4}>
          <Text variant="strong" numberOfLines={1}>
            {activeFile.name}
          </Text>
          <ProgressBar label={label} fraction={fraction} />
          <Text variant="caption" color="muted">
            {label}
          </Text>
        </Stack>
        <IconButton
          icon={X}
          label={t('cancelUpload')}
          disabled={progress === null}
          onPress={cancelTransfer}
        />
      </Row>
    );
  }
  const retryFile = failure?.retryFile;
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
      <FormError message={failure?.message} />
      {retryFile && (
        <Button
          variant="soft"
          label={common('retry')}
          onPress={() => uploadPickedFile(retryFile)}
        />
      )}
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
  onBusyChange,
}: FieldProps<StoredFile | null> & Pick<FileUploaderProps, 'onBusyChange'>): ReactNode {
  const t = useFileTexts();
  const defaultHint = value ? undefined : t('sizeLimit', { megabytes: MAX_FILE_MEGABYTES });
  return (
    <FieldFrame label={label} error={error} hint={hint ?? defaultHint}>
      {value ? (
        <FileRow file={value} onRemove={() => onChange(null)} />
      ) : (
        <FileUploader onUploaded={onChange} onBusyChange={onBusyChange} />
      )}
    </FieldFrame>
  );
}
