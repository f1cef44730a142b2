import type { SafetyErrorCode } from '@sis/contract/accounts-safety';
import { addErrorTexts } from '../../../i18n/error-texts.ts';

addErrorTexts<SafetyErrorCode>({
  second_factor_required: {
    cs: 'Zadejte ještě ověřovací kód.',
    sk: 'Zadajte ešte overovací kód.',
    en: 'Enter your verification code too.',
  },
  second_factor_invalid: {
    cs: 'Kód nesouhlasí nebo už byl použit. Zkuste další.',
    sk: 'Kód nesúhlasí alebo už bol použitý. Skúste ďalší.',
    en: 'The code is wrong or was used before. Try the next one.',
  },
  email_unchanged: {
    cs: 'Touto adresou se už přihlašujete.',
    sk: 'Touto adresou sa už prihlasujete.',
    en: 'You already sign in with this address.',
  },
  email_unavailable: {
    cs: 'Tuto adresu už používá někdo jiný. Zvolte jinou, nebo se obraťte na svou školu.',
    sk: 'Túto adresu už používa niekto iný. Zvoľte inú alebo sa obráťte na svoju školu.',
    en: 'Someone else already uses this address. Choose another, or contact your school.',
  },
  authenticator_already_enabled: {
    cs: 'Dvoufázové ověření už máte zapnuté. Záložní kódy si vytvořte v nastavení účtu.',
    sk: 'Dvojstupňové overenie už máte zapnuté. Záložné kódy si vytvorte v nastaveniach účtu.',
    en: 'Two-step verification is already on. Create recovery codes in your account settings.',
  },
  authenticator_unreadable: {
    cs: 'Kódy z vaší aplikace už nelze ověřit. Použijte záložní kód, nebo se obraťte na svou školu.',
    sk: 'Kódy z vašej aplikácie už nemožno overiť. Použite záložný kód alebo sa obráťte na svoju školu.',
    en: 'Codes from your app can no longer be verified. Use a recovery code, or contact your school.',
  },
  own_authenticator_missing: {
    cs: 'Nejdřív si ověření zapněte sami.',
    sk: 'Najprv si overenie zapnite sami.',
    en: 'First turn verification on for yourself.',
  },
  email_code_invalid: {
    cs: 'Tento odkaz už neplatí. Požádejte o změnu e-mailu znovu v Nastavení.',
    sk: 'Tento odkaz už neplatí. Požiadajte o zmenu e-mailu znova v Nastaveniach.',
    en: 'This link is no longer valid. Request the change again in Settings.',
  },
});
