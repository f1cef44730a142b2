import type { Route } from '@sis/contract/route';
import { type ReactNode, useState } from 'react';
import { useCommonTexts } from '../../i18n/common-texts.ts';
import { getErrorMessage } from '../../i18n/error-texts.ts';
import { useMutation } from '../../sync/use-mutation.ts';
import { Button } from '../../ui/button.tsx';
import { useConfirm } from '../../ui/confirm.tsx';
import { FormError } from '../../ui/form.tsx';
import { showToast } from '../../ui/toast.tsx';
import { useSetupTexts } from './texts.ts';

interface DeleteButtonProps {
  /** Its input is the `id` of `item`. */
  route: Route & { method: 'DELETE' };
  item: { id: string; name: string };
  /** Says what will happen. */
  message?: string;
  onDeleted: () => void;
}

export function DeleteButton({
  route,
  item: { id, name },
  message,
  onDeleted,
}: DeleteButtonProps): ReactNode {
  const t = useSetupTexts();
  const common = useCommonTexts();
  const confirm = useConfirm();
  const { mutate, isPending } = useMutation(route);
  const [errorMessage, setErrorMessage] = useState<string>();

  async function deleteItem(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('deleteTitle', { name }),
      message: message ?? t('deleteMessage'),
      confirmLabel: common('delete'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    try {
      await mutate({ id });
      showToast(t('deleted'));
      onDeleted();
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    }
  }

  return (
    <>
      <FormError message={errorMessage} />
      <Button
        variant="soft"
        tone="danger"
        label={common('delete')}
        isBusy={isPending}
        onPress={deleteItem}
      />
    </>
  );
}
