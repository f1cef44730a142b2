import { object } from '@sis/contract/fields';
import { codeField, formatCode, normalizeCode } from '@sis/contract/one-time-code';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useSessionState } from '../../session/session-context.ts';
import { useNavigator } from '../../shell/navigation.ts';
import { Button } from '../../ui/button.tsx';
import { FormError, useForm } from '../../ui/form.tsx';
import { Stack } from '../../ui/layout.tsx';
import { LoadingState } from '../../ui/loading-state.tsx';
import { TextField } from '../../ui/text-field.tsx';
import { AccountFrame } from './account-frame.tsx';
import { useAccountTexts } from './texts.ts';
import { useLinkCode } from './use-link-code.ts';

const codeSchema = object({ code: codeField });

interface CodeStepsProps<Preview> {
  /** Rejects if `code` cannot be used. */
  loadPreview: (code: string) => Promise<Preview>;
  /** Renders the step that follows a usable code. */
  children: (code: string, preview: Preview) => ReactNode;
  /** Offered beside the code field. */
  newCodeAction?: ReactNode;
}

function CodeSteps<Preview>({
  linkCode,
  loadPreview,
  children,
  newCodeAction,
}: CodeStepsProps<Preview> & { linkCode: string }): ReactNode {
  const t = useAccountTexts();
  const [verified, setVerified] = useState<{ code: string; preview: Preview }>();
  const [isCheckingLink, setIsCheckingLink] = useState(linkCode !== '');
  const form = useForm({
    schema: codeSchema,
    initialValues: { code: formatCode(normalizeCode(linkCode)) },
    onSubmit: async ({ code }) => setVerified({ code, preview: await loadPreview(code) }),
  });

  const submitLinkCode = useEffectEvent(() =>
    form.submit().finally(() => setIsCheckingLink(false)),
  );
  useEffect(() => {
    if (linkCode !== '') {
      void submitLinkCode();
    }
  }, [linkCode]);

  if (verified) {
    return children(verified.code, verified.preview);
  }
  if (isCheckingLink) {
    return <LoadingState />;
  }
  return (
    <Stack>
      <FormError message={form.error} />
      <TextField
        label={t('code')}
        hint={t('codeHint')}
        {...form.bindField('code')}
        placeholder="XXXX-XXXX-XXXX-XXXX"
        autoFocus={linkCode === ''}
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="one-time-code"
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
      <Button label={t('continue')} isBusy={form.isSubmitting} onPress={form.submit} />
      {newCodeAction}
    </Stack>
  );
}

/** A screen that needs a mailed code, from the link that opened it or typed by hand. */
export function CodeScreen<Preview>({
  title,
  path,
  ...stepsProps
}: CodeStepsProps<Preview> & { title: string; path: string }): ReactNode {
  const t = useAccountTexts();
  const { goBack } = useNavigator();
  const linkCode = useLinkCode(path);
  const exitLabel = t(useSessionState().status === 'signedIn' ? 'goToApp' : 'goToSignIn');
  return (
    <AccountFrame
      title={title}
      footer={<Button variant="soft" icon={ArrowLeft} label={exitLabel} onPress={goBack} />}
    >
      {linkCode === undefined ? (
        <LoadingState />
      ) : (
        <CodeSteps key={linkCode} linkCode={linkCode} {...stepsProps} />
      )}
    </AccountFrame>
  );
}
