import { defineTexts } from '../i18n/define-texts.ts';

export const useShellTexts = defineTexts('shell', {
  child: { cs: 'Dítě', sk: 'Dieťa', en: 'Child' },
  switchProfile: { cs: 'Přepnout profil', sk: 'Prepnúť profil', en: 'Switch profile' },
  signOut: { cs: 'Odhlásit se', sk: 'Odhlásiť sa', en: 'Sign out' },
  noChildTitle: {
    cs: 'Nemáte přiřazené žádné dítě',
    sk: 'Nemáte priradené žiadne dieťa',
    en: 'No child is linked to you',
  },
  noChildMessage: {
    cs: 'Pokud tu své dítě čekáte, obraťte se na školu.',
    sk: 'Ak tu svoje dieťa očakávate, obráťte sa na školu.',
    en: 'If you expect to see your child here, contact your school.',
  },
});
