import { previewPasswordReset, resetPassword } from '@sis/contract/accounts';
import type { Input } from '@sis/contract/route';
import type { ReactNode } from 'react';
import { useSession } from '../../session/session-context.ts';
import { useNavigator } from '../../shell/navigation.ts';
import { Text } from '../../ui/text.tsx';
import { showToast } from '../../ui/toast.tsx';
import { CodeScreen } from './code-screen.tsx';
import { RESET_PASSWORD_PATH } from './link-paths.ts';
import { PasswordForm } from './password-form.tsx';
import { ResetRequestButton } from './reset-request.tsx';
import { useAccountTexts } from './texts.ts';
import { useSessionStart } from './use-session-start.ts';

export function ResetPasswordScreen(): ReactNode {
  const t = useAccountTexts();
  const session = useSession();
  const { goBack } = useNavigator();
  const { startSessionAtHome } = useSessionStart();

  async function savePassword(input: Input<typeof resetPassword>): Promise<void> {
    const { grant } = await session.callPublicRoute(resetPassword, input);
    showToast(t('passwordChanged'));
    if (grant) {
      await startSessionAtHome(grant, { isOwnDevice: input.isOwnDevice });
    } else {
      goBack();
    }
  }

  return (
    <CodeScreen
      title={t('resetTitle')}
      path={RESET_PASSWORD_PATH}
      loadPreview={(code) => session.callPublicRoute(previewPasswordReset, { code })}
      newCodeAction={<ResetRequestButton label={t('requestNewLink')} email="" />}
    >
      {(code, { email }) => (
        <>
          <Text color="muted">{t('resetEndsSessions')}</Text>
          <PasswordForm
            email={email}
            isNewPassword
            submitLabel={t('savePassword')}
            onSubmit={(input) => savePassword({ ...input, code })}
          />
        </>
      )}
    </CodeScreen>
  );
}
