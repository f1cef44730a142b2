import { defineTexts } from '../../../i18n/define-texts.ts';

export const useCloseTexts = defineTexts('semesterClose', {
  title: { cs: 'Uzavření pololetí', sk: 'Uzavretie polroka', en: 'Closing the semester' },
  unconfirmedGrades: {
    cs: 'Nepotvrzené známky',
    sk: 'Nepotvrdené známky',
    en: 'Unconfirmed grades',
  },
  defaultsTitle: {
    cs: 'Co se stane s nepotvrzenými známkami',
    sk: 'Čo sa stane s nepotvrdenými známkami',
    en: 'What happens to unconfirmed grades',
  },
  proposedTitle: { cs: 'Použije se návrh', sk: 'Použije sa návrh', en: 'The proposal is used' },
  proposedHint: {
    cs: 'Žák má v předmětu průměr.',
    sk: 'Žiak má v predmete priemer.',
    en: 'The student has an average in the subject.',
  },
  notAssessedTitle: {
    cs: 'Zapíše se „{{term}}“',
    sk: 'Zapíše sa „{{term}}“',
    en: '“{{term}}” is recorded',
  },
  notAssessedHint: {
    cs: 'Žák nemá průměr, ačkoli se předmět ve třídě hodnotí.',
    sk: 'Žiak nemá priemer, hoci sa predmet v triede hodnotí.',
    en: 'The student has no average, although the class is graded in the subject.',
  },
  notAssessedEffect: {
    cs: 'Celkové hodnocení pak bude „{{term}}“.',
    sk: 'Celkové hodnotenie potom bude „{{term}}“.',
    en: 'The overall result is then “{{term}}”.',
  },
  omittedTitle: {
    cs: 'Předmět na vysvědčení nebude',
    sk: 'Predmet na vysvedčení nebude',
    en: 'The subject is left off',
  },
  omittedHint: {
    cs: 'Nikdo ve třídě z něj nemá známku ani hodnocení.',
    sk: 'Nikto v triede z neho nemá známku ani hodnotenie.',
    en: 'Nobody in the class has a grade or a result in it.',
  },
  atClose: { cs: 'Při uzavření', sk: 'Pri uzavretí', en: 'At the close' },
  proposedCount: { cs: '{{total}}× návrh', sk: '{{total}}× návrh', en: '{{total}} proposed' },
  notAssessedCount: {
    cs: '{{total}}× bez hodnocení',
    sk: '{{total}}× bez hodnotenia',
    en: '{{total}} not assessed',
  },
  omittedCount: {
    cs: '{{total}}× vynecháno',
    sk: '{{total}}× vynechané',
    en: '{{total}} left off',
  },
  pendingExcuses: {
    cs: 'Nevyřízené omluvenky',
    sk: 'Nevybavené ospravedlnenky',
    en: 'Pending excuses',
  },
  pendingExcusesHint: {
    cs: 'Po uzavření zůstanou jejich hodiny neomluvené.',
    sk: 'Po uzavretí zostanú ich hodiny neospravedlnené.',
    en: 'After the close their lessons stay unexcused.',
  },
  unrecordedLessons: { cs: 'Nezapsané hodiny', sk: 'Nezapísané hodiny', en: 'Unrecorded lessons' },
  lessonCount: { cs: 'Počet hodin', sk: 'Počet hodín', en: 'Lessons' },
  latestLesson: { cs: 'Naposledy', sk: 'Naposledy', en: 'Latest' },
  noTeacher: { cs: 'Bez vyučujícího', sk: 'Bez vyučujúceho', en: 'No teacher' },
  readyTitle: { cs: 'Vše je připraveno', sk: 'Všetko je pripravené', en: 'Everything is ready' },
  readyMessage: {
    cs: 'Známky jsou potvrzené, omluvenky vyřízené a hodiny zapsané.',
    sk: 'Známky sú potvrdené, ospravedlnenky vybavené a hodiny zapísané.',
    en: 'Grades are confirmed, excuses are decided and lessons are recorded.',
  },
  confirmTitle: {
    cs: 'Uzavřít {{semester}}?',
    sk: 'Uzavrieť {{semester}}?',
    en: 'Close {{semester}}?',
  },
  confirmMessage: {
    cs: 'Známky a docházku už nepůjde měnit. Žáci a rodiče ihned uvidí vysvědčení a dostanou oznámení. Znovu otevřít pololetí může jen provozovatel.',
    sk: 'Známky a dochádzku už nebude možné meniť. Žiaci a rodičia ihneď uvidia vysvedčenie a dostanú oznámenie. Znova otvoriť polrok môže len prevádzkovateľ.',
    en: 'Grades and attendance can no longer be changed. Students and parents see the report cards at once and are notified. Only the operator can reopen the semester.',
  },
  confirmUnconfirmed: {
    cs: {
      one: 'Zbývá {{count}} nepotvrzená známka.',
      few: 'Zbývají {{count}} nepotvrzené známky.',
      other: 'Zbývá {{count}} nepotvrzených známek.',
    },
    sk: {
      one: 'Zostáva {{count}} nepotvrdená známka.',
      few: 'Zostávajú {{count}} nepotvrdené známky.',
      other: 'Zostáva {{count}} nepotvrdených známok.',
    },
    en: { one: '{{count}} grade is unconfirmed.', other: '{{count}} grades are unconfirmed.' },
  },
  confirmLabel: { cs: 'Uzavřít', sk: 'Uzavrieť', en: 'Close it' },
  earlyTitle: {
    cs: 'Pololetí ještě nekončí',
    sk: 'Polrok sa ešte nekončí',
    en: 'The semester is not ending yet',
  },
  earlyMessage: {
    cs: 'Končí až {{date}}. Do té doby nepůjde zapsat žádnou známku ani docházku.',
    sk: 'Končí sa až {{date}}. Dovtedy nebude možné zapísať žiadnu známku ani dochádzku.',
    en: 'It ends on {{date}}. Until then nobody will be able to record a grade or attendance.',
  },
  earlyLabel: { cs: 'Přesto uzavřít', sk: 'Napriek tomu uzavrieť', en: 'Close anyway' },
  closedTitle: {
    cs: 'Pololetí je uzavřené',
    sk: 'Polrok je uzavretý',
    en: 'The semester is closed',
  },
  closedMessage: {
    cs: 'Vysvědčení jsou vydaná a rodiny je vidí v aplikaci.',
    sk: 'Vysvedčenia sú vydané a rodiny ich vidia v aplikácii.',
    en: 'The report cards are issued, and families can see them in the app.',
  },
});
