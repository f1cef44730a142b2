import { downloadFile, type StoredFile } from '@sis/contract/files';
import Download from 'lucide-react-native/icons/download';
import FileText from 'lucide-react-native/icons/file-text';
import Image from 'lucide-react-native/icons/image';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useFormatters } from '../../i18n/format.ts';
import { IconButton } from '../../ui/button.tsx';
import { IconTile } from '../../ui/icon.tsx';
import { Row, Stack } from '../../ui/layout.tsx';
import { ProgressBar } from '../../ui/progress-bar.tsx';
import { Text } from '../../ui/text.tsx';
import { showErrorToast } from '../../ui/toast.tsx';
import { useFileTexts } from './texts.ts';
import { useTransfer } from './use-transfer.ts';

interface FileRowProps {
  file: StoredFile;
  onRemove?: () => void;
}

/** A stored file with its size and a download button. */
export function FileRow({ file, onRemove }: FileRowProps): ReactNode {
  const t = useFileTexts();
  const { formatNumber } = useFormatters();
  const { download, progress } = useTransfer();
  const kilobytes = Math.ceil(file.sizeBytes / 1024);
  const sizeText = kilobytes < 1024 ? `${kilobytes} kB` : `${formatNumber(kilobytes / 1024)} MB`;

  return (
    <Row gap={12}>
      <IconTile icon={file.mime.startsWith('image/') ? Image : FileText} />
      <Stack flex={1} gap={2}>
        <Text variant="strong" numberOfLines={2}>
          {file.name}
        </Text>
        {progress === null ? (
          <Text variant="caption" color="muted">
            {sizeText}
          </Text>
        ) : (
          <ProgressBar label={t('downloading')} fraction={progress} />
        )}
      </Stack>
      <IconButton
        icon={Download}
        tone="primary"
        label={t('download', { name: file.name })}
        disabled={progress !== null}
        onPress={() => download(downloadFile, { fileId: file.id }).catch(showErrorToast)}
      />
      {onRemove && (
        <IconButton icon={X} label={t('remove', { name: file.name })} onPress={onRemove} />
      )}
    </Row>
  );
}
