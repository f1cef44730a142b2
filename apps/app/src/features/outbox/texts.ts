import { defineTexts } from '../../i18n/define-texts.ts';

export const useOutboxTexts = defineTexts('outbox', {
  title: { cs: 'Odesílání změn', sk: 'Odosielanie zmien', en: 'Outbox' },
  emptyTitle: { cs: 'Všechno je odeslané', sk: 'Všetko je odoslané', en: 'Everything is sent' },
  emptyMessage: {
    cs: 'Docházka a známky zapsané bez signálu počkají tady a odešlou se samy.',
    sk: 'Dochádzka a známky zapísané bez signálu počkajú tu a odošlú sa samy.',
    en: 'Attendance and grades entered without a signal wait here and are sent automatically.',
  },
  delivered: {
    cs: 'Uloženo. Změny dorazily do školy.',
    sk: 'Uložené. Zmeny dorazili do školy.',
    en: 'Saved. Your changes have reached the school.',
  },
  pendingCount: {
    cs: {
      one: '{{count}} neodeslaná změna',
      few: '{{count}} neodeslané změny',
      other: '{{count}} neodeslaných změn',
    },
    sk: {
      one: '{{count}} neodoslaná zmena',
      few: '{{count}} neodoslané zmeny',
      other: '{{count}} neodoslaných zmien',
    },
    en: { one: '{{count}} unsent change', other: '{{count}} unsent changes' },
  },
  refusedCount: {
    cs: {
      one: '{{count}} změna byla odmítnuta',
      few: '{{count}} změny byly odmítnuty',
      other: '{{count}} změn bylo odmítnuto',
    },
    sk: {
      one: '{{count}} zmena bola odmietnutá',
      few: '{{count}} zmeny boli odmietnuté',
      other: '{{count}} zmien bolo odmietnutých',
    },
    en: { one: '{{count}} change was refused', other: '{{count}} changes were refused' },
  },
  conflictCount: {
    cs: {
      one: '{{count}} záznam změnil i někdo jiný',
      few: '{{count}} záznamy změnil i někdo jiný',
      other: '{{count}} záznamů změnil i někdo jiný',
    },
    sk: {
      one: '{{count}} záznam zmenil aj niekto iný',
      few: '{{count}} záznamy zmenil aj niekto iný',
      other: '{{count}} záznamov zmenil aj niekto iný',
    },
    en: {
      one: '{{count}} record was also changed by someone else',
      other: '{{count}} records were also changed by someone else',
    },
  },
  needsAttention: { cs: 'Vyžaduje pozornost', sk: 'Vyžaduje pozornosť', en: 'Needs attention' },
  madeAt: {
    cs: 'Zapsáno {{date}} v {{time}}',
    sk: 'Zapísané {{date}} o {{time}}',
    en: 'Entered on {{date}} at {{time}}',
  },
  notSaved: { cs: 'Neuloženo', sk: 'Neuložené', en: 'Not saved' },
  sendNow: { cs: 'Odeslat teď', sk: 'Odoslať teraz', en: 'Send now' },
  waitingForConnection: {
    cs: 'Změny jsou uložené v tomto zařízení a odešlou se samy, jakmile bude server dostupný.',
    sk: 'Zmeny sú uložené v tomto zariadení a odošlú sa samy, len čo bude server dostupný.',
    en: 'The changes are kept on this device and will be sent as soon as the server is reachable.',
  },
  serverFailing: {
    cs: 'Server teď první změnu nedokáže přijmout a ostatní čekají za ní. Zkoušíme to dál.',
    sk: 'Server teraz prvú zmenu nedokáže prijať a ostatné čakajú za ňou. Skúšame to ďalej.',
    en: 'The server cannot take the first change right now, and the others wait behind it. We keep trying.',
  },
  dismiss: { cs: 'Beru na vědomí', sk: 'Beriem na vedomie', en: 'Dismiss' },
  discard: { cs: 'Zahodit', sk: 'Zahodiť', en: 'Discard' },
  discardNamed: { cs: 'Zahodit: {{title}}', sk: 'Zahodiť: {{title}}', en: 'Discard: {{title}}' },
  discardTitle: { cs: 'Zahodit změnu?', sk: 'Zahodiť zmenu?', en: 'Discard this change?' },
  discardMessage: {
    cs: 'Změnu „{{title}}“ smažeme z tohoto zařízení a už ji nebudeme odesílat.',
    sk: 'Zmenu „{{title}}“ vymažeme z tohto zariadenia a už ju nebudeme odosielať.',
    en: '“{{title}}” will be deleted from this device and no longer sent.',
  },
  topic: { cs: 'Téma hodiny', sk: 'Téma hodiny', en: 'Lesson topic' },
  number: { cs: 'Číslo hodiny', sk: 'Číslo hodiny', en: 'Lesson number' },
  assessmentTitle: { cs: 'Název hodnocení', sk: 'Názov hodnotenia', en: 'Assessment title' },
  type: { cs: 'Druh hodnocení', sk: 'Druh hodnotenia', en: 'Assessment type' },
  weight: { cs: 'Váha hodnocení', sk: 'Váha hodnotenia', en: 'Assessment weight' },
  date: { cs: 'Datum hodnocení', sk: 'Dátum hodnotenia', en: 'Assessment date' },
  maxPoints: { cs: 'Maximum bodů', sk: 'Maximum bodov', en: 'Maximum points' },
  notOnRoster: {
    cs: '{{name}} v ten den do této třídy či skupiny nepatří, a proto se zápis „{{ownValue}}“ neuložil. Ostatní je uloženo.',
    sk: '{{name}} v ten deň do tejto triedy či skupiny nepatrí, a preto sa zápis „{{ownValue}}“ neuložil. Ostatné je uložené.',
    en: '{{name}} is not in this class or group on that day, so “{{ownValue}}” was not saved. The rest is saved.',
  },
  conflict: {
    cs: '{{name}}: vy „{{ownValue}}“, {{author}} „{{otherValue}}“. Platí pozdější zápis „{{keptValue}}“.',
    sk: '{{name}}: vy „{{ownValue}}“, {{author}} „{{otherValue}}“. Platí neskorší zápis „{{keptValue}}“.',
    en: '{{name}}: you entered “{{ownValue}}”, {{author}} entered “{{otherValue}}”. The later entry, “{{keptValue}}”, stands.',
  },
});
