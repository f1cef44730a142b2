import { defineTexts } from '../../i18n/define-texts.ts';

export const useAccountTexts = defineTexts('accounts', {
  appName: { cs: 'Škola', sk: 'Škola', en: 'Škola' },
  appDescription: {
    cs: 'Školní informační systém',
    sk: 'Školský informačný systém',
    en: 'School information system',
  },
  headline: {
    cs: 'Celý školní den na jednom místě',
    sk: 'Celý školský deň na jednom mieste',
    en: 'The whole school day in one place',
  },
  timetableHighlight: {
    cs: 'Rozvrh a suplování',
    sk: 'Rozvrh a suplovanie',
    en: 'Timetable and substitutions',
  },
  gradesHighlight: { cs: 'Známky a průměry', sk: 'Známky a priemery', en: 'Grades and averages' },
  attendanceHighlight: {
    cs: 'Docházka a třídní kniha',
    sk: 'Dochádzka a triedna kniha',
    en: 'Attendance and the class book',
  },
  privacyHighlight: {
    cs: 'Bez reklam a bez sledování',
    sk: 'Bez reklám a bez sledovania',
    en: 'No advertising and no tracking',
  },
  language: { cs: 'Jazyk', sk: 'Jazyk', en: 'Language' },

  signInTitle: { cs: 'Přihlášení', sk: 'Prihlásenie', en: 'Sign in' },
  signIn: { cs: 'Přihlásit se', sk: 'Prihlásiť sa', en: 'Sign in' },
  email: { cs: 'E-mail', sk: 'E-mail', en: 'E-mail' },
  password: { cs: 'Heslo', sk: 'Heslo', en: 'Password' },
  showPassword: { cs: 'Zobrazit heslo', sk: 'Zobraziť heslo', en: 'Show password' },
  hidePassword: { cs: 'Skrýt heslo', sk: 'Skryť heslo', en: 'Hide password' },
  ownDevice: {
    cs: 'Toto je moje zařízení',
    sk: 'Toto je moje zariadenie',
    en: 'This is my device',
  },
  ownDeviceHint: {
    cs: 'Zůstanete přihlášeni a údaje uvidíte i bez internetu. Na školním nebo cizím počítači nezaškrtávejte.',
    sk: 'Zostanete prihlásení a údaje uvidíte aj bez internetu. Na školskom alebo cudzom počítači nezaškrtávajte.',
    en: 'You stay signed in and can see your data offline. Leave this off on a school or shared computer.',
  },
  sessionExpired: {
    cs: 'Vaše přihlášení skončilo. Přihlaste se prosím znovu.',
    sk: 'Vaše prihlásenie sa skončilo. Prihláste sa, prosím, znova.',
    en: 'You have been signed out. Please sign in again.',
  },
  invitationOnly: {
    cs: 'Účet získáte jen na pozvánku od své školy.',
    sk: 'Účet získate iba na pozvánku od svojej školy.',
    en: 'Accounts come only by your school’s invitation.',
  },
  haveInvitation: {
    cs: 'Mám kód z pozvánky',
    sk: 'Mám kód z pozvánky',
    en: 'I have an invitation code',
  },
  goToSignIn: { cs: 'Přejít na přihlášení', sk: 'Prejsť na prihlásenie', en: 'Go to sign-in' },
  goToApp: { cs: 'Zpět do aplikace', sk: 'Späť do aplikácie', en: 'Back to the app' },

  code: { cs: 'Kód', sk: 'Kód', en: 'Code' },
  codeHint: {
    cs: 'Najdete ho v e-mailu. Na velikosti písmen a pomlčkách nezáleží.',
    sk: 'Nájdete ho v e-maile. Na veľkosti písmen a pomlčkách nezáleží.',
    en: 'You will find it in the e-mail. Letter case and dashes do not matter.',
  },
  continue: { cs: 'Pokračovat', sk: 'Pokračovať', en: 'Continue' },

  invitationTitle: { cs: 'Pozvánka', sk: 'Pozvánka', en: 'Invitation' },
  acceptInvitation: { cs: 'Přijmout pozvánku', sk: 'Prijať pozvánku', en: 'Accept the invitation' },
  newPassword: { cs: 'Nové heslo', sk: 'Nové heslo', en: 'New password' },
  newPasswordHint: {
    cs: 'Alespoň {{length}} znaků. Dobře poslouží několik nesouvisejících slov.',
    sk: 'Aspoň {{length}} znakov. Dobre poslúži niekoľko nesúvisiacich slov.',
    en: 'At least {{length}} characters. A few unrelated words work well.',
  },
  currentPassword: {
    cs: 'Vaše stávající heslo',
    sk: 'Vaše súčasné heslo',
    en: 'Your current password',
  },
  existingAccount: {
    cs: 'S touto adresou už účet máte. Zadejte jeho heslo a nový profil k němu přidáme.',
    sk: 'S touto adresou už účet máte. Zadajte jeho heslo a nový profil k nemu pridáme.',
    en: 'This address already has an account. Enter its password to add the new profile to it.',
  },
  replacesSession: {
    cs: 'Na tomto zařízení pak budete přihlášeni jako {{email}}.',
    sk: 'Na tomto zariadení potom budete prihlásení ako {{email}}.',
    en: 'This device will then be signed in as {{email}}.',
  },

  forgotPassword: { cs: 'Zapomenuté heslo', sk: 'Zabudnuté heslo', en: 'Forgotten password' },
  resetRequestHint: {
    cs: 'Pošleme vám odkaz, kterým si nastavíte nové heslo.',
    sk: 'Pošleme vám odkaz, ktorým si nastavíte nové heslo.',
    en: 'We will send you a link for setting a new password.',
  },
  sendLink: { cs: 'Poslat odkaz', sk: 'Poslať odkaz', en: 'Send the link' },
  resetSentTitle: { cs: 'Podívejte se do pošty', sk: 'Pozrite sa do pošty', en: 'Check your mail' },
  resetSent: {
    cs: 'Pokud má adresa {{email}} účet, přijde na ni odkaz platný {{minutes}} minut.',
    sk: 'Ak má adresa {{email}} účet, príde na ňu odkaz platný {{minutes}} minút.',
    en: 'If {{email}} has an account, it will get a link that is valid for {{minutes}} minutes.',
  },
  resetMissing: {
    cs: 'Nic nepřišlo? Zkontrolujte spam. Pokud jste ještě nepřijali pozvánku, požádejte o ni školu.',
    sk: 'Nič neprišlo? Skontrolujte spam. Ak ste ešte neprijali pozvánku, požiadajte o ňu školu.',
    en: 'Nothing there? Check your spam. If you have never accepted an invitation, ask your school for one.',
  },
  enterCode: { cs: 'Zadat kód', sk: 'Zadať kód', en: 'Enter the code' },
  requestNewLink: { cs: 'Poslat nový odkaz', sk: 'Poslať nový odkaz', en: 'Send a new link' },
  resetTitle: { cs: 'Obnovení hesla', sk: 'Obnovenie hesla', en: 'Password reset' },
  resetEndsSessions: {
    cs: 'Změnou hesla se odhlásíte ze všech ostatních zařízení.',
    sk: 'Zmenou hesla sa odhlásite zo všetkých ostatných zariadení.',
    en: 'Changing the password signs you out on all other devices.',
  },
  savePassword: { cs: 'Uložit heslo', sk: 'Uložiť heslo', en: 'Save the password' },
  passwordChanged: { cs: 'Heslo bylo změněno', sk: 'Heslo bolo zmenené', en: 'Password changed' },
});
