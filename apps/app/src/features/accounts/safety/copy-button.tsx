import { setStringAsync } from 'expo-clipboard';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import { type ReactNode, useState } from 'react';
import { Button } from '../../../ui/button.tsx';
import { showErrorToast } from '../../../ui/toast.tsx';
import { useAuthenticatorTexts } from './authenticator-texts.ts';

/** Confirms in its own label, because a sheet covers toasts. */
export function CopyButton({ text }: { text: string }): ReactNode {
  const t = useAuthenticatorTexts();
  const [isCopied, setIsCopied] = useState(false);
  return (
    <Button
      variant="soft"
      icon={isCopied ? Check : Copy}
      label={t(isCopied ? 'copied' : 'copy')}
      onPress={() => setStringAsync(text).then(setIsCopied, showErrorToast)}
    />
  );
}
