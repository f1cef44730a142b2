import { defineTexts } from '../../../i18n/define-texts.ts';

export const useHistoryTexts = defineTexts('history', {
  filter: { cs: 'Zobrazené změny', sk: 'Zobrazené zmeny', en: 'Changes shown' },
  all: { cs: 'Všechny zápisy', sk: 'Všetky zápisy', en: 'All entries' },
  corrections: { cs: 'Jen opravy', sk: 'Len opravy', en: 'Corrections only' },
  grade: { cs: 'Známka', sk: 'Známka', en: 'Grade' },
  assessment: { cs: 'Váha známky', sk: 'Váha známky', en: 'Grade weight' },
  attendance: { cs: 'Docházka', sk: 'Dochádzka', en: 'Attendance' },
  final_grade: { cs: 'Výsledná známka', sk: 'Výsledná známka', en: 'Final grade' },
  conduct_record: { cs: 'Známka z chování', sk: 'Známka zo správania', en: 'Conduct grade' },
  created: {
    cs: '{{record}} zapsána: {{newValue}}',
    sk: '{{record}} zapísaná: {{newValue}}',
    en: '{{record}} entered: {{newValue}}',
  },
  changed: {
    cs: '{{record}} změněna z „{{oldValue}}“ na „{{newValue}}“',
    sk: '{{record}} zmenená z „{{oldValue}}“ na „{{newValue}}“',
    en: '{{record}} changed from “{{oldValue}}” to “{{newValue}}”',
  },
  edited: {
    cs: '{{record}} upravena, hodnota zůstává: {{newValue}}',
    sk: '{{record}} upravená, hodnota zostáva: {{newValue}}',
    en: '{{record}} edited, the value stays: {{newValue}}',
  },
  deleted: {
    cs: '{{record}} smazána: {{oldValue}}',
    sk: '{{record}} vymazaná: {{oldValue}}',
    en: '{{record}} deleted: {{oldValue}}',
  },
  superseded: {
    cs: '{{record}} „{{newValue}}“ se neuložila, platí novější zápis',
    sk: '{{record}} „{{newValue}}“ sa neuložila, platí novší zápis',
    en: '{{record}} “{{newValue}}” was not applied, as a later entry stands',
  },
  excused: { cs: 'Absence omluvena', sk: 'Absencia ospravedlnená', en: 'Absence excused' },
  excuseRevoked: {
    cs: 'Omluvení absence zrušeno',
    sk: 'Ospravedlnenie absencie zrušené',
    en: 'Excuse revoked',
  },
  points: { cs: '{{value}} b.', sk: '{{value}} b.', en: '{{value}} pts' },
  noChanges: { cs: 'Žádné změny', sk: 'Žiadne zmeny', en: 'No changes' },
  noChangesHint: {
    cs: 'Zde uvidíte, kdo a kdy zapsal nebo opravil známku či docházku.',
    sk: 'Tu uvidíte, kto a kedy zapísal alebo opravil známku či dochádzku.',
    en: 'This shows who entered or corrected a grade or attendance, and when.',
  },
  older: { cs: 'Starší změny', sk: 'Staršie zmeny', en: 'Older changes' },
});
