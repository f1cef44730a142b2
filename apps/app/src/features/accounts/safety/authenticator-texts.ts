import { defineTexts } from '../../../i18n/define-texts.ts';

export const useAuthenticatorTexts = defineTexts('authenticator', {
  title: { cs: 'Dvoufázové ověření', sk: 'Dvojstupňové overenie', en: 'Two-step verification' },
  app: { cs: 'Ověřovací aplikace', sk: 'Overovacia aplikácia', en: 'Authenticator app' },
  purpose: {
    cs: 'K heslu zadáte ještě kód z telefonu.',
    sk: 'K heslu zadáte ešte kód z telefónu.',
    en: 'You enter a code from your phone after the password.',
  },
  enabled: { cs: 'Zapnuto', sk: 'Zapnuté', en: 'On' },
  disabled: { cs: 'Vypnuto', sk: 'Vypnuté', en: 'Off' },
  disable: { cs: 'Vypnout ověření', sk: 'Vypnúť overenie', en: 'Turn verification off' },
  replace: { cs: 'Nastavit znovu', sk: 'Nastaviť znova', en: 'Set up again' },
  replaceHint: {
    cs: 'Například na novém telefonu. Škola ověření vyžaduje.',
    sk: 'Napríklad na novom telefóne. Škola overenie vyžaduje.',
    en: 'For example on a new phone. Your school requires it.',
  },
  code: { cs: 'Ověřovací kód', sk: 'Overovací kód', en: 'Verification code' },
  codeHint: {
    cs: 'Šest číslic z ověřovací aplikace.',
    sk: 'Šesť číslic z overovacej aplikácie.',
    en: 'The six digits from your authenticator app.',
  },
  recoveryCode: { cs: 'Záložní kód', sk: 'Záložný kód', en: 'Recovery code' },
  recoveryCodeHint: {
    cs: 'Pokud žádný nemáte, obraťte se na svou školu.',
    sk: 'Ak žiadny nemáte, obráťte sa na svoju školu.',
    en: 'If you have none, contact your school.',
  },
  useRecoveryCode: { cs: 'Nemám telefon', sk: 'Nemám telefón', en: 'I do not have my phone' },
  useApp: {
    cs: 'Zadat kód z aplikace',
    sk: 'Zadať kód z aplikácie',
    en: 'Enter a code from the app',
  },
  scan: {
    cs: 'Naskenujte QR kód ověřovací aplikací, například Microsoft Authenticator nebo Google Authenticator, nebo do ní opište klíč.',
    sk: 'Naskenujte QR kód overovacou aplikáciou, napríklad Microsoft Authenticator alebo Google Authenticator, alebo do nej prepíšte kľúč.',
    en: 'Scan the QR code with an authenticator app, such as Microsoft Authenticator or Google Authenticator, or type the key into it.',
  },
  qrCode: {
    cs: 'QR kód pro ověřovací aplikaci',
    sk: 'QR kód pre overovaciu aplikáciu',
    en: 'QR code for an authenticator app',
  },
  openApp: { cs: 'Otevřít v aplikaci', sk: 'Otvoriť v aplikácii', en: 'Open in the app' },
  appMissing: {
    cs: 'V tomto zařízení není ověřovací aplikace. Nejdřív si ji nainstalujte.',
    sk: 'V tomto zariadení nie je overovacia aplikácia. Najprv si ju nainštalujte.',
    en: 'This device has no authenticator app. Install one first.',
  },
  copy: { cs: 'Kopírovat', sk: 'Kopírovať', en: 'Copy' },
  copied: { cs: 'Zkopírováno', sk: 'Skopírované', en: 'Copied' },
  enable: { cs: 'Zapnout ověření', sk: 'Zapnúť overenie', en: 'Turn verification on' },
  recoveryCodes: { cs: 'Záložní kódy', sk: 'Záložné kódy', en: 'Recovery codes' },
  recoveryCodesHint: {
    cs: 'Uložte si je mimo telefon. Když ho ztratíte, každým se jednou přihlásíte. Znovu je nezobrazíme.',
    sk: 'Uložte si ich mimo telefónu. Keď ho stratíte, každým sa raz prihlásite. Znova ich nezobrazíme.',
    en: 'Keep them away from your phone. If you lose it, each signs you in once. They are not shown again.',
  },
  codesSaved: { cs: 'Kódy mám uložené', sk: 'Kódy mám uložené', en: 'I have saved the codes' },
  renewCodes: {
    cs: 'Vytvořit nové záložní kódy',
    sk: 'Vytvoriť nové záložné kódy',
    en: 'Create new recovery codes',
  },
  remainingCodes: {
    cs: 'Nepoužité kódy: {{number}}',
    sk: 'Nepoužité kódy: {{number}}',
    en: 'Unused codes: {{number}}',
  },
  required: {
    cs: '{{school}} vyžaduje od zaměstnanců dvoufázové ověření. Než budete pokračovat, nastavte si ho.',
    sk: '{{school}} vyžaduje od zamestnancov dvojstupňové overenie. Skôr než budete pokračovať, nastavte si ho.',
    en: '{{school}} requires two-step verification of its staff. Set it up to continue.',
  },
  wholeSchool: { cs: 'Celá škola', sk: 'Celá škola', en: 'The whole school' },
  require: {
    cs: 'Vyžadovat ověření od zaměstnanců',
    sk: 'Vyžadovať overenie od zamestnancov',
    en: 'Require verification of staff',
  },
  requireAction: { cs: 'Vyžadovat ověření', sk: 'Vyžadovať overenie', en: 'Require verification' },
  requireMessage: {
    cs: 'Učitelé a vedení bez ověření budou ihned odhlášeni a po přihlášení si ho budou muset nastavit. Nezapínejte to během vyučování.',
    sk: 'Učitelia a vedenie bez overenia budú ihneď odhlásení a po prihlásení si ho budú musieť nastaviť. Nezapínajte to počas vyučovania.',
    en: 'Teachers and management without it are signed out at once and must set it up when they sign in. Do not turn this on during lessons.',
  },
  enrolledCount: {
    cs: 'Zapnuto u {{enrolledCount}} z {{staffCount}}.',
    sk: 'Zapnuté u {{enrolledCount}} z {{staffCount}}.',
    en: 'On for {{enrolledCount}} of {{staffCount}}.',
  },
});
