import { MIN_PASSWORD_LENGTH } from '@sis/contract/accounts';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ReactNode, type Ref, useState } from 'react';
import type { TextInputInstance } from 'react-native';
import { useSession } from '../../session/session-context.ts';
import { IconButton } from '../../ui/button.tsx';
import { ChoiceRow } from '../../ui/choice-row.tsx';
import type { FieldProps } from '../../ui/field.tsx';
import { TextField, type TextFieldProps } from '../../ui/text-field.tsx';
import { defineStyles } from '../../ui/theme.ts';
import { useAccountTexts } from './texts.ts';

/** Password managers take it as the user name, also when it is `readOnly`. */
export function EmailField(props: Omit<TextFieldProps, 'label'>): ReactNode {
  const t = useAccountTexts();
  const styles = useStyles();
  return (
    <TextField
      label={t('email')}
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="username"
      style={props.readOnly && styles.readOnly}
      {...props}
    />
  );
}

interface PasswordFieldProps extends TextFieldProps {
  ref?: Ref<TextInputInstance>;
  /** The user is choosing the password, so password managers offer to generate one. */
  isNew?: boolean;
}

export function PasswordField({ isNew = false, ...props }: PasswordFieldProps): ReactNode {
  const t = useAccountTexts();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      spellCheck={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      enterKeyHint="go"
      hint={isNew ? t('newPasswordHint', { length: MIN_PASSWORD_LENGTH }) : undefined}
      trailing={
        <IconButton
          icon={isVisible ? EyeOff : Eye}
          label={t(isVisible ? 'hidePassword' : 'showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}

/** The installed app is always on its user's own device, so only a browser has to ask. */
export function useIsInstalledApp(): boolean {
  return useSession().tokenTransport === 'body';
}

export function OwnDeviceField(props: Omit<FieldProps<boolean>, 'label'>): ReactNode {
  const t = useAccountTexts();
  return useIsInstalledApp() ? null : (
    <ChoiceRow label={t('ownDevice')} hint={t('ownDeviceHint')} {...props} />
  );
}

const useStyles = defineStyles(({ colors }) => ({
  readOnly: { backgroundColor: colors.page, borderColor: colors.border },
}));
