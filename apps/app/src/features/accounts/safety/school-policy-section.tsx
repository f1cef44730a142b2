import {
  type AccountOverview,
  getAuthenticatorPolicy,
  setAuthenticatorPolicy,
} from '@sis/contract/accounts-safety';
import type { ReactNode } from 'react';
import { getErrorMessage } from '../../../i18n/error-texts.ts';
import { QueryView } from '../../../sync/query-view.tsx';
import { useMutation } from '../../../sync/use-mutation.ts';
import { useQuery } from '../../../sync/use-query.ts';
import { Card, Section } from '../../../ui/card.tsx';
import { SwitchRow } from '../../../ui/choice-row.tsx';
import { showErrorToast } from '../../../ui/toast.tsx';
import { useConfirmedAction } from '../../../ui/use-confirmed-action.ts';
import { useAuthenticatorTexts } from './authenticator-texts.ts';

export function SchoolPolicySection({ account }: { account: AccountOverview }): ReactNode {
  const t = useAuthenticatorTexts();
  const runConfirmedAction = useConfirmedAction();
  const query = useQuery(getAuthenticatorPolicy, {});
  const { mutate, isPending } = useMutation(setAuthenticatorPolicy);

  function setRequirement(isRequired: boolean): Promise<unknown> {
    const run = (): Promise<unknown> => mutate({ isRequired });
    return isRequired
      ? runConfirmedAction({ label: t('requireAction'), message: t('requireMessage'), run })
      : run().catch(showErrorToast);
  }

  return (
    <Section title={t('wholeSchool')}>
      <QueryView query={query}>
        {({ isRequired, ...counts }) => (
          <Card>
            <SwitchRow
              label={t('require')}
              hint={
                account.hasAuthenticator
                  ? t('enrolledCount', counts)
                  : getErrorMessage({ code: 'own_authenticator_missing' })
              }
              value={isRequired}
              disabled={isPending || !account.hasAuthenticator}
              onChange={setRequirement}
            />
          </Card>
        )}
      </QueryView>
    </Section>
  );
}
