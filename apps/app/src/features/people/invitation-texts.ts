import { defineTexts } from '../../i18n/define-texts.ts';

export const useInvitationTexts = defineTexts('invitations', {
  none: { cs: 'Nepozváno', sk: 'Nepozvané', en: 'Not invited' },
  queued: { cs: 'Odesílá se', sk: 'Odosiela sa', en: 'Sending' },
  sent: { cs: 'Odesláno', sk: 'Odoslané', en: 'Sent' },
  mailFailed: { cs: 'E-mail neodešel', sk: 'E-mail neodišiel', en: 'Mail failed' },
  expired: { cs: 'Vypršelo', sk: 'Vypršalo', en: 'Expired' },
  accepted: { cs: 'Přijato', sk: 'Prijaté', en: 'Accepted' },
  noEmail: { cs: 'Bez e-mailu', sk: 'Bez e-mailu', en: 'No e-mail' },
  state: { cs: 'Stav', sk: 'Stav', en: 'State' },
  allStates: { cs: 'Všechny stavy', sk: 'Všetky stavy', en: 'All states' },
  actions: { cs: 'Akce', sk: 'Akcie', en: 'Actions' },
  share: { cs: '{{part}} z {{total}}', sk: '{{part}} z {{total}}', en: '{{part}} of {{total}}' },
  awaiting: { cs: 'Čeká na přijetí', sk: 'Čaká na prijatie', en: 'Awaiting acceptance' },
  failedOrExpired: {
    cs: 'Neodešlo nebo vypršelo',
    sk: 'Neodišlo alebo vypršalo',
    en: 'Failed or expired',
  },
  sendingProgress: {
    cs: 'Odesíláme pozvánky, zbývá {{remaining}}. Stránku můžete zavřít.',
    sk: 'Odosielame pozvánky, zostáva {{remaining}}. Stránku môžete zavrieť.',
    en: 'Sending invitations, {{remaining}} to go. You can leave this page.',
  },
  mailFailedHint: {
    cs: 'Poštovní server některé pozvánky nepřijal. Zkontrolujte adresy; odeslání se několik hodin samo opakuje.',
    sk: 'Poštový server niektoré pozvánky neprijal. Skontrolujte adresy; odoslanie sa niekoľko hodín samo opakuje.',
    en: 'The mail server did not take some invitations. Check the addresses; sending is retried for several hours.',
  },
  show: { cs: 'Zobrazit', sk: 'Zobraziť', en: 'Show' },
  invite: { cs: 'Pozvat', sk: 'Pozvať', en: 'Invite' },
  resend: { cs: 'Poslat znovu', sk: 'Poslať znova', en: 'Send again' },
  revoke: { cs: 'Zrušit pozvánku', sk: 'Zrušiť pozvánku', en: 'Revoke the invitation' },
  revokeMessage: {
    cs: 'Odkaz, který byl poslán na {{email}}, přestane platit.',
    sk: 'Odkaz, ktorý bol poslaný na {{email}}, prestane platiť.',
    en: 'The link that was sent to {{email}} stops working.',
  },
  revoked: { cs: 'Pozvánka je zrušena', sk: 'Pozvánka je zrušená', en: 'Invitation revoked' },
  inviteAll: {
    cs: 'Pozvat všechny ({{total}})',
    sk: 'Pozvať všetkých ({{total}})',
    en: 'Invite all ({{total}})',
  },
  resendAll: {
    cs: 'Poslat všem znovu ({{total}})',
    sk: 'Poslať všetkým znova ({{total}})',
    en: 'Send all again ({{total}})',
  },
  inviteAllTitle: {
    cs: {
      one: 'Odeslat {{count}} pozvánku?',
      few: 'Odeslat {{count}} pozvánky?',
      other: 'Odeslat {{count}} pozvánek?',
    },
    sk: {
      one: 'Odoslať {{count}} pozvánku?',
      few: 'Odoslať {{count}} pozvánky?',
      other: 'Odoslať {{count}} pozvánok?',
    },
    en: { one: 'Send {{count}} invitation?', other: 'Send {{count}} invitations?' },
  },
  inviteAllMessage: {
    cs: 'Každý dostane e-mail s odkazem, který platí {{days}} dní a nahradí ten předchozí. Rodič více dětí dostane jen jeden.',
    sk: 'Každý dostane e-mail s odkazom, ktorý platí {{days}} dní a nahradí ten predchádzajúci. Rodič viacerých detí dostane iba jeden.',
    en: 'Each person gets a mail with a link that works for {{days}} days and replaces any earlier one. A parent of several children gets one.',
  },
  send: { cs: 'Odeslat', sk: 'Odoslať', en: 'Send' },
  invited: {
    cs: {
      one: 'Odesíláme pozvánku',
      few: 'Odesíláme {{count}} pozvánky',
      other: 'Odesíláme {{count}} pozvánek',
    },
    sk: {
      one: 'Odosielame pozvánku',
      few: 'Odosielame {{count}} pozvánky',
      other: 'Odosielame {{count}} pozvánok',
    },
    en: { one: 'Sending the invitation', other: 'Sending {{count}} invitations' },
  },
  validUntil: {
    cs: 'Platnost pozvánky do {{date}}',
    sk: 'Platnosť pozvánky do {{date}}',
    en: 'Invitation valid until {{date}}',
  },
  noEmailHint: {
    cs: 'Pro pozvání doplňte e-mail.',
    sk: 'Na pozvanie doplňte e-mail.',
    en: 'Add an e-mail address to invite them.',
  },
  noneHint: {
    cs: 'Účet vznikne přijetím pozvánky.',
    sk: 'Účet vznikne prijatím pozvánky.',
    en: 'Accepting an invitation creates the account.',
  },
  signsInAs: {
    cs: 'Přihlašuje se jako {{email}}',
    sk: 'Prihlasuje sa ako {{email}}',
    en: 'Signs in as {{email}}',
  },
  emailMismatch: {
    cs: 'E-mail v údajích není ten, kterým se přihlašuje. Má-li se přihlašovat novou adresou, odpojte účet a pozvěte znovu.',
    sk: 'E-mail v údajoch nie je ten, ktorým sa prihlasuje. Ak sa má prihlasovať novou adresou, odpojte účet a pozvite znova.',
    en: 'The e-mail on record is not the one they sign in with. To move the sign-in to a new address, detach the account and invite them anew.',
  },
  detach: { cs: 'Odpojit účet', sk: 'Odpojiť účet', en: 'Detach the account' },
  detachAndInvite: {
    cs: 'Odpojit účet a pozvat znovu',
    sk: 'Odpojiť účet a pozvať znova',
    en: 'Detach the account and invite anew',
  },
  detachMessage: {
    cs: 'Účet {{email}} ihned ztratí přístup k tomuto profilu. Záznamy zůstanou.',
    sk: 'Účet {{email}} ihneď stratí prístup k tomuto profilu. Záznamy zostanú.',
    en: 'The account {{email}} loses access to this profile at once. The records stay.',
  },
  newInvitation: {
    cs: 'Nová pozvánka půjde na {{email}}. Dosavadní soukromé zprávy už v profilu nebudou vidět.',
    sk: 'Nová pozvánka pôjde na {{email}}. Doterajšie súkromné správy už v profile nebude vidieť.',
    en: 'A new invitation goes to {{email}}. The profile will no longer show its earlier private messages.',
  },
});
