import { type ReactNode, useState } from 'react';
import type { RequestFailure } from '../../../session/http-client.ts';
import { Button } from '../../../ui/button.tsx';
import { Stack } from '../../../ui/layout.tsx';
import { TextField, type TextFieldProps } from '../../../ui/text-field.tsx';
import { useAuthenticatorTexts } from './authenticator-texts.ts';

interface SecondFactorFieldProps extends Omit<TextFieldProps, 'label' | 'value'> {
  value: string | undefined;
  allowsRecoveryCode?: boolean;
}

export function SecondFactorField({
  value = '',
  allowsRecoveryCode = true,
  autoFocus,
  ...props
}: SecondFactorFieldProps): ReactNode {
  const t = useAuthenticatorTexts();
  const [isRecovery, setIsRecovery] = useState(false);

  function toggleRecovery(): void {
    setIsRecovery(!isRecovery);
    props.onChange('');
  }

  return (
    <Stack gap={4}>
      <TextField
        // A new input, because a focused one keeps its keyboard.
        key={String(isRecovery)}
        {...props}
        value={value}
        label={t(isRecovery ? 'recoveryCode' : 'code')}
        hint={t(isRecovery ? 'recoveryCodeHint' : 'codeHint')}
        inputMode={isRecovery ? 'text' : 'numeric'}
        autoFocus={isRecovery || autoFocus}
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="one-time-code"
        enterKeyHint="go"
      />
      {allowsRecoveryCode && (
        <Button
          variant="plain"
          label={t(isRecovery ? 'useApp' : 'useRecoveryCode')}
          onPress={toggleRecovery}
        />
      )}
    </Stack>
  );
}

interface SecondFactorPrompt {
  isShown: boolean;
  /** Shows the prompt when the server first asks for a code, and rethrows any other failure. */
  handleFailure: (failure: RequestFailure) => void;
}

/** For a form that starts a session, and is submitted again with the code if the account needs one. */
export function useSecondFactorPrompt(): SecondFactorPrompt {
  const [isShown, setIsShown] = useState(false);
  return {
    isShown,
    handleFailure(failure) {
      if (isShown || failure.code !== 'second_factor_required') {
        throw failure;
      }
      setIsShown(true);
    },
  };
}
