import type { AccountErrorCode } from '@sis/contract/accounts';
import { addErrorTexts } from '../../i18n/error-texts.ts';
import { addValidationTexts } from '../../i18n/validation-texts.ts';

addErrorTexts<AccountErrorCode>({
  invalid_credentials: {
    cs: 'Nesprávný e-mail nebo heslo.',
    sk: 'Nesprávny e-mail alebo heslo.',
    en: 'Wrong e-mail or password.',
  },
  wrong_account_password: {
    cs: 'Toto není heslo vašeho stávajícího účtu.',
    sk: 'Toto nie je heslo vášho existujúceho účtu.',
    en: 'This is not the password of your existing account.',
  },
  password_too_common: {
    cs: 'Toto heslo se dá snadno uhodnout. Zvolte delší a méně běžné, bez svého jména.',
    sk: 'Toto heslo sa dá ľahko uhádnuť. Zvoľte dlhšie a menej bežné, bez svojho mena.',
    en: 'This password is easy to guess. Choose a longer, less common one without your name.',
  },
  no_active_profile: {
    cs: 'Heslo je správné, ale váš účet už nemá přístup do žádné školy. Obraťte se na svou školu.',
    sk: 'Heslo je správne, ale váš účet už nemá prístup do žiadnej školy. Obráťte sa na svoju školu.',
    en: 'The password is right, but your account no longer has access to any school. Contact your school.',
  },
  invitation_not_found: {
    cs: 'Pozvánku s tímto kódem neznáme. Zkontrolujte kód, nebo se obraťte na svou školu.',
    sk: 'Pozvánku s týmto kódom nepoznáme. Skontrolujte kód alebo sa obráťte na svoju školu.',
    en: 'No invitation has this code. Check the code, or contact your school.',
  },
  invitation_used: {
    cs: 'Pozvánka už byla použita. Přihlaste se svým heslem. Pokud jste ji nepoužili vy, obraťte se na svou školu.',
    sk: 'Pozvánka už bola použitá. Prihláste sa svojím heslom. Ak ste ju nepoužili vy, obráťte sa na svoju školu.',
    en: 'This invitation was already used. Sign in with your password. If it was not you, contact your school.',
  },
  invitation_expired: {
    cs: 'Platnost pozvánky vypršela. Obraťte se na svou školu, pošle vám novou.',
    sk: 'Platnosť pozvánky vypršala. Obráťte sa na svoju školu, pošle vám novú.',
    en: 'This invitation has expired. Contact your school for a new one.',
  },
  invitation_revoked: {
    cs: 'Tato pozvánka už neplatí. Podívejte se, zda vám nepřišla novější, nebo se obraťte na svou školu.',
    sk: 'Táto pozvánka už neplatí. Pozrite sa, či vám neprišla novšia, alebo sa obráťte na svoju školu.',
    en: 'This invitation is no longer valid. Look for a newer one in your mail, or contact your school.',
  },
  account_just_created: {
    cs: 'S touto adresou právě vznikl účet. Zadejte jeho heslo.',
    sk: 'S touto adresou práve vznikol účet. Zadajte jeho heslo.',
    en: 'An account has just been created for this address. Enter its password.',
  },
  account_not_shareable: {
    cs: 'Tuto adresu už používá jiný profil a žák nemůže sdílet účet. Obraťte se na svou školu, ať pozvánku pošle na jinou adresu.',
    sk: 'Túto adresu už používa iný profil a žiak nemôže zdieľať účet. Obráťte sa na svoju školu, nech pozvánku pošle na inú adresu.',
    en: 'Another profile uses this address, and a student cannot share an account. Contact your school to have the invitation sent to another address.',
  },
  reset_code_invalid: {
    cs: 'Tento odkaz nebo kód neplatí. Možná vypršel, nebo už byl použit. Nechte si poslat nový.',
    sk: 'Tento odkaz alebo kód neplatí. Možno vypršal alebo už bol použitý. Nechajte si poslať nový.',
    en: 'This link or code is not valid. It may have expired or been used. Ask for a new one.',
  },
  too_many_attempts: {
    cs: {
      one: 'Příliš mnoho pokusů. Zkuste to znovu za minutu.',
      few: 'Příliš mnoho pokusů. Zkuste to znovu za {{count}} minuty.',
      other: 'Příliš mnoho pokusů. Zkuste to znovu za {{count}} minut.',
    },
    sk: {
      one: 'Príliš veľa pokusov. Skúste to znova o minútu.',
      few: 'Príliš veľa pokusov. Skúste to znova o {{count}} minúty.',
      other: 'Príliš veľa pokusov. Skúste to znova o {{count}} minút.',
    },
    en: {
      one: 'Too many attempts. Try again in a minute.',
      other: 'Too many attempts. Try again in {{count}} minutes.',
    },
  },
  sign_in_unavailable: {
    cs: 'Přihlášení teď není dostupné. Zkuste to později.',
    sk: 'Prihlásenie teraz nie je dostupné. Skúste to neskôr.',
    en: 'Sign-in unavailable, try later.',
  },
});

addValidationTexts({
  invalid_code: {
    cs: 'Kód má {{count}} písmen a číslic. Zkontrolujte, zda je celý.',
    sk: 'Kód má {{count}} písmen a číslic. Skontrolujte, či je celý.',
    en: 'A code has {{count}} letters and digits. Check that it is complete.',
  },
});
