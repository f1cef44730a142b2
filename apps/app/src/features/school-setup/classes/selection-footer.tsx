import type { ReactNode } from 'react';
import { Button } from '../../../ui/button.tsx';
import { FormError } from '../../../ui/form.tsx';
import { Row, Stack } from '../../../ui/layout.tsx';
import { Text } from '../../../ui/text.tsx';
import { useClassTexts } from './texts.ts';

interface SelectionFooterProps {
  errorMessage: string | undefined;
  hasChanges: boolean;
  onDiscard: () => void;
  /** The buttons that save. */
  children: ReactNode;
}

export function SelectionFooter({
  errorMessage,
  hasChanges,
  onDiscard,
  children,
}: SelectionFooterProps): ReactNode {
  const t = useClassTexts();
  return (
    <Stack flex={1} gap={8}>
      <FormError message={errorMessage} />
      {hasChanges && (
        <Row justify="space-between">
          <Text color="muted">{t('unsavedChanges')}</Text>
          <Button variant="plain" label={t('discardChanges')} onPress={onDiscard} />
        </Row>
      )}
      <Row>{children}</Row>
    </Stack>
  );
}
