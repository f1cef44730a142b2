import { defineTexts } from '../i18n/define-texts.ts';
import { countUnsentWork } from '../sync/unsent-work.ts';
import { useConfirm } from '../ui/confirm.tsx';
import { showErrorToast } from '../ui/toast.tsx';
import { useSession } from './session-context.ts';

const useTexts = defineTexts('signOut', {
  title: { cs: 'Máte neodeslanou práci', sk: 'Máte neodoslanú prácu', en: 'You have unsent work' },
  commands: {
    cs: {
      one: '{{count}} změna se ještě nedostala do školy.',
      few: '{{count}} změny se ještě nedostaly do školy.',
      other: '{{count}} změn se ještě nedostalo do školy.',
    },
    sk: {
      one: '{{count}} zmena sa ešte nedostala do školy.',
      few: '{{count}} zmeny sa ešte nedostali do školy.',
      other: '{{count}} zmien sa ešte nedostalo do školy.',
    },
    en: {
      one: '{{count}} change has not reached the school yet.',
      other: '{{count}} changes have not reached the school yet.',
    },
  },
  drafts: {
    cs: {
      one: 'Máte {{count}} rozepsaný formulář.',
      few: 'Máte {{count}} rozepsané formuláře.',
      other: 'Máte {{count}} rozepsaných formulářů.',
    },
    sk: {
      one: 'Máte {{count}} rozpísaný formulár.',
      few: 'Máte {{count}} rozpísané formuláre.',
      other: 'Máte {{count}} rozpísaných formulárov.',
    },
    en: {
      one: 'You have {{count}} unfinished form.',
      other: 'You have {{count}} unfinished forms.',
    },
  },
  consequence: {
    cs: 'Odhlášením tuto práci nenávratně smažete.',
    sk: 'Odhlásením túto prácu nenávratne vymažete.',
    en: 'Signing out deletes this work for good.',
  },
  confirm: { cs: 'Smazat a odhlásit', sk: 'Vymazať a odhlásiť', en: 'Delete and sign out' },
});

/** Returns a function that signs out, after a warning if that would delete unsent work. */
export function useSignOut(): () => Promise<void> {
  const t = useTexts();
  const session = useSession();
  const confirm = useConfirm();

  async function confirmSignOut(): Promise<boolean> {
    const { commandCount, draftCount } = await countUnsentWork(session);
    if (commandCount + draftCount === 0) {
      return true;
    }
    const sentences = [
      commandCount > 0 && t('commands', { count: commandCount }),
      draftCount > 0 && t('drafts', { count: draftCount }),
      t('consequence'),
    ];
    return confirm({
      title: t('title'),
      message: sentences.filter(Boolean).join(' '),
      confirmLabel: t('confirm'),
      isDestructive: true,
    });
  }

  return async () => {
    try {
      if (await confirmSignOut()) {
        await session.signOut();
      }
    } catch (error) {
      showErrorToast(error);
    }
  };
}
