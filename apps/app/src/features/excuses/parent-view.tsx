import { getParentView, setParentView } from '@sis/contract/excuses-absence';
import { getAbsenceRules } from '@sis/rules/absence-rules';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useCommonTexts } from '../../i18n/common-texts.ts';
import { defineTexts } from '../../i18n/define-texts.ts';
import { useProfile } from '../../shell/profile-context.ts';
import { useMutation } from '../../sync/use-mutation.ts';
import { usePreference } from '../../sync/use-preference.ts';
import { useQuery } from '../../sync/use-query.ts';
import { Banner } from '../../ui/banner.tsx';
import { IconButton } from '../../ui/button.tsx';
import { IconTile } from '../../ui/icon.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { useConfirmedAction } from '../../ui/use-confirmed-action.ts';
import { useIsAdultStudent } from './permissions.ts';

const useTexts = defineTexts('parentView', {
  title: { cs: 'Přístup rodičů', sk: 'Prístup rodičov', en: 'Parents’ access' },
  allowed: {
    cs: 'Rodiče vidí vaše známky a docházku',
    sk: 'Rodičia vidia vaše známky a dochádzku',
    en: 'Your parents see your grades and attendance',
  },
  withdrawn: {
    cs: 'Rodiče vaše údaje nevidí',
    sk: 'Rodičia vaše údaje nevidia',
    en: 'Your parents do not see your records',
  },
  notice: {
    cs: 'Od 18 let jim můžete přístup odebrat v Nastavení.',
    sk: 'Od 18 rokov im môžete prístup odobrať v Nastaveniach.',
    en: 'From the age of 18 you can withdraw their access in Settings.',
  },
  withdraw: { cs: 'Odebrat přístup', sk: 'Odobrať prístup', en: 'Withdraw access' },
  withdrawMessage: {
    cs: 'Rodiče přestanou vidět vaše známky, docházku, úkoly i vysvědčení a nebudou vás moci omlouvat. Přístup jim můžete kdykoli vrátit.',
    sk: 'Rodičia prestanú vidieť vaše známky, dochádzku, úlohy aj vysvedčenia a nebudú vás môcť ospravedlňovať. Prístup im môžete kedykoľvek vrátiť.',
    en: 'Your parents will no longer see your grades, attendance, assignments or report cards, and cannot excuse you. You can restore their access at any time.',
  },
  restore: { cs: 'Vrátit přístup', sk: 'Vrátiť prístup', en: 'Restore access' },
  restoreMessage: {
    cs: 'Rodiče znovu uvidí všechny vaše známky, docházku, omluvenky, úkoly i vysvědčení.',
    sk: 'Rodičia znova uvidia všetky vaše známky, dochádzku, ospravedlnenky, úlohy aj vysvedčenia.',
    en: 'Your parents will again see all your grades, attendance, excuses, assignments and report cards.',
  },
});

/** Undefined while loading, and for every user who has no say in it. */
function useIsParentViewAllowed(): boolean | undefined {
  const { canAdultWithdrawParentView } = getAbsenceRules(useProfile().school.country);
  const canWithdraw = useIsAdultStudent() && canAdultWithdrawParentView;
  return useQuery(getParentView, canWithdraw ? {} : null).data?.isAllowed;
}

/** Tells an adult student that their parents see their records, until they dismiss it. */
export function ParentViewNotice(): ReactNode {
  const t = useTexts();
  const common = useCommonTexts();
  const isAllowed = useIsParentViewAllowed();
  const [noticeState, setNoticeState] = usePreference('parent-view-notice');
  if (!isAllowed || noticeState === 'dismissed') {
    return null;
  }
  return (
    <Banner
      icon={Eye}
      title={t('allowed')}
      message={t('notice')}
      action={
        <IconButton
          icon={X}
          tone="primary"
          label={common('close')}
          onPress={() => setNoticeState('dismissed')}
        />
      }
    />
  );
}

export function ParentViewSettingsRow(): ReactNode {
  const t = useTexts();
  const runConfirmedAction = useConfirmedAction();
  const isAllowed = useIsParentViewAllowed();
  const { mutate } = useMutation(setParentView);
  if (isAllowed === undefined) {
    return null;
  }

  function confirmChange(): Promise<void> {
    const action = isAllowed ? 'withdraw' : 'restore';
    return runConfirmedAction({
      label: t(action),
      title: t('title'),
      message: t(`${action}Message`),
      isDestructive: isAllowed,
      run: () => mutate({ isAllowed: !isAllowed }),
    });
  }

  return (
    <ListRow
      leading={<IconTile icon={isAllowed ? Eye : EyeOff} />}
      title={t('title')}
      subtitle={t(isAllowed ? 'allowed' : 'withdrawn')}
      onPress={confirmChange}
    />
  );
}
