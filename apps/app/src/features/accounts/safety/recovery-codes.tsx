import type { ReactNode } from 'react';
import { Button } from '../../../ui/button.tsx';
import { Banner } from '../../../ui/banner.tsx';
import { Stack } from '../../../ui/layout.tsx';
import { Text } from '../../../ui/text.tsx';
import { useAuthenticatorTexts } from './authenticator-texts.ts';
import { CopyButton } from './copy-button.tsx';
import { useSecretStyles } from './secret-styles.ts';

export function RecoveryCodes({
  codes,
  onDone,
}: {
  codes: string[];
  onDone: () => unknown;
}): ReactNode {
  const t = useAuthenticatorTexts();
  const styles = useSecretStyles();
  const text = codes.join('\n');
  return (
    <Stack>
      <Banner tone="warning" title={t('recoveryCodes')} message={t('recoveryCodesHint')} />
      <Text selectable align="center" style={styles.secret}>
        {text}
      </Text>
      <CopyButton text={text} />
      <Button label={t('codesSaved')} onPress={onDone} />
    </Stack>
  );
}
