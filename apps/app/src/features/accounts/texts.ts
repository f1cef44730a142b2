import { defineTexts } from '../../i18n/define-texts.ts';

export const useAccountTexts = defineTexts('accounts', {
  signInTitle: { cs: 'Přihlášení', sk: 'Prihlásenie', en: 'Sign in' },
  signIn: { cs: 'Přihlásit se', sk: 'Prihlásiť sa', en: 'Sign in' },
  email: { cs: 'E-mail', sk: 'E-mail', en: 'E-mail' },
  password: { cs: 'Heslo', sk: 'Heslo', en: 'Password' },
  ownDevice: {
    cs: 'Toto je moje zařízení',
    sk: 'Toto je moje zariadenie',
    en: 'This is my device',
  },
});
