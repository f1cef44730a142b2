import type { Input } from '@sis/contract/route';
import Download from 'lucide-react-native/icons/download';
import type { ComponentProps, ReactNode } from 'react';
import { Button } from '../../ui/button.tsx';
import { showErrorToast } from '../../ui/toast.tsx';
import { type DownloadRoute, useTransfer } from './use-transfer.ts';

interface DownloadButtonProps<R extends DownloadRoute> extends Omit<
  ComponentProps<typeof Button>,
  'onPress'
> {
  route: R;
  input: Input<R>;
}

export function DownloadButton<R extends DownloadRoute>({
  route,
  input,
  ...buttonProps
}: DownloadButtonProps<R>): ReactNode {
  const { download, progress } = useTransfer();
  return (
    <Button
      variant="soft"
      icon={Download}
      {...buttonProps}
      isBusy={progress !== null}
      onPress={() => download(route, input).catch(showErrorToast)}
    />
  );
}
