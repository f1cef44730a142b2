import { defineTexts } from '../../../i18n/define-texts.ts';

export const useSafetyTexts = defineTexts('accountSafety', {
  title: { cs: 'Účet a zabezpečení', sk: 'Účet a zabezpečenie', en: 'Account and security' },
  summary: {
    cs: 'Heslo, e-mail a zařízení',
    sk: 'Heslo, e-mail a zariadenia',
    en: 'Password, e-mail and devices',
  },
  signIn: { cs: 'Přihlášení', sk: 'Prihlásenie', en: 'Sign-in' },
  changeEmail: { cs: 'Změnit e-mail', sk: 'Zmeniť e-mail', en: 'Change e-mail' },
  newEmail: { cs: 'Nový e-mail', sk: 'Nový e-mail', en: 'New e-mail' },
  newEmailHint: {
    cs: 'Pošleme na něj odkaz. Do potvrzení platí stávající adresa.',
    sk: 'Pošleme naň odkaz. Do potvrdenia platí súčasná adresa.',
    en: 'We will send it a link. Your current address applies until you confirm.',
  },
  pendingEmail: {
    cs: 'Na {{email}} jsme poslali odkaz k potvrzení.',
    sk: 'Na {{email}} sme poslali odkaz na potvrdenie.',
    en: 'We have sent a confirmation link to {{email}}.',
  },
  confirmEmail: {
    cs: 'Potvrdit nový e-mail',
    sk: 'Potvrdiť nový e-mail',
    en: 'Confirm the new e-mail',
  },
  emailChanged: {
    cs: 'Od teď se přihlašujete jako {{email}}.',
    sk: 'Odteraz sa prihlasujete ako {{email}}.',
    en: 'From now on you sign in as {{email}}.',
  },
  changePassword: { cs: 'Změnit heslo', sk: 'Zmeniť heslo', en: 'Change password' },
  endsOtherSessions: {
    cs: 'Ostatní zařízení se odhlásí',
    sk: 'Ostatné zariadenia sa odhlásia',
    en: 'Signs your other devices out',
  },
  devices: { cs: 'Přihlášená zařízení', sk: 'Prihlásené zariadenia', en: 'Signed-in devices' },
  thisDevice: { cs: 'Toto zařízení', sk: 'Toto zariadenie', en: 'This device' },
  unknownDevice: { cs: 'Neznámé zařízení', sk: 'Neznáme zariadenie', en: 'Unknown device' },
  lastUsed: { cs: 'Naposledy {{time}}', sk: 'Naposledy {{time}}', en: 'Last used {{time}}' },
  signedIn: { cs: 'Přihlášeno {{time}}', sk: 'Prihlásené {{time}}', en: 'Signed in {{time}}' },
  signOutDevice: { cs: 'Odhlásit zařízení', sk: 'Odhlásiť zariadenie', en: 'Sign the device out' },
  signOutOthers: { cs: 'Odhlásit ostatní', sk: 'Odhlásiť ostatné', en: 'Sign the others out' },
  signOutMessage: {
    cs: '{{names}}: přístup hned skončí. Pokud vaše heslo zná někdo další, změňte ho.',
    sk: '{{names}}: prístup sa hneď skončí. Ak vaše heslo pozná niekto ďalší, zmeňte ho.',
    en: '{{names}}: access ends at once. If someone else knows your password, change it.',
  },
  signOutPerson: { cs: 'Odhlásit všude', sk: 'Odhlásiť všade', en: 'Sign out everywhere' },
  signOutPersonMessage: {
    cs: '{{name}} se bude muset na všech zařízeních znovu přihlásit.',
    sk: '{{name}} sa bude musieť na všetkých zariadeniach znova prihlásiť.',
    en: '{{name}} will have to sign in again on every device.',
  },
  suspend: { cs: 'Pozastavit přístup', sk: 'Pozastaviť prístup', en: 'Suspend access' },
  suspendMessage: {
    cs: '{{name}} ihned ztratí přístup do této školy a přestane dostávat oznámení. Všechny záznamy zůstanou a pozastavení lze zrušit.',
    sk: '{{name}} ihneď stratí prístup do tejto školy a prestane dostávať oznámenia. Všetky záznamy zostanú a pozastavenie sa dá zrušiť.',
    en: '{{name}} loses access to this school at once and gets no more notifications. All records stay, and the suspension can be lifted.',
  },
  reinstate: { cs: 'Zrušit pozastavení', sk: 'Zrušiť pozastavenie', en: 'Lift the suspension' },
  reinstateMessage: {
    cs: '{{name}} se bude moci znovu přihlásit.',
    sk: '{{name}} sa bude môcť znova prihlásiť.',
    en: '{{name}} will be able to sign in again.',
  },
  suspended: {
    cs: 'Přístup je pozastaven',
    sk: 'Prístup je pozastavený',
    en: 'Access is suspended',
  },
});
