import { defineTexts } from '../../i18n/define-texts.ts';

export const useExcuseTexts = defineTexts('excuses', {
  excuse: { cs: 'Omluvenka', sk: 'Ospravedlnenka', en: 'Excuse' },
  excuses: { cs: 'Omluvenky', sk: 'Ospravedlnenky', en: 'Excuses' },
  excuseAbsence: { cs: 'Omluvit absenci', sk: 'Ospravedlniť absenciu', en: 'Excuse absence' },
  resubmit: { cs: 'Omluvit znovu', sk: 'Ospravedlniť znova', en: 'Excuse again' },
  recordPaper: {
    cs: 'Zapsat papírovou omluvenku',
    sk: 'Zapísať papierovú ospravedlnenku',
    en: 'Record a paper excuse',
  },

  pending: { cs: 'Čeká na schválení', sk: 'Čaká na schválenie', en: 'Awaiting approval' },
  approved: { cs: 'Schváleno', sk: 'Schválené', en: 'Approved' },
  rejected: { cs: 'Zamítnuto', sk: 'Zamietnuté', en: 'Rejected' },
  withdrawn: { cs: 'Vzato zpět', sk: 'Vzaté späť', en: 'Withdrawn' },

  fromPeriod: {
    cs: 'od {{label, period(noun: hodiny)}}',
    sk: 'od {{label, period(noun: hodiny)}}',
    en: 'from period {{label}}',
  },
  toPeriod: {
    cs: 'do {{label, period(noun: hodiny)}}',
    sk: 'do {{label, period(noun: hodiny)}}',
    en: 'to period {{label}}',
  },
  rejectReason: { cs: 'Důvod zamítnutí', sk: 'Dôvod zamietnutia', en: 'Reason for rejection' },
  submitted: { cs: 'Odesláno', sk: 'Odoslané', en: 'Sent' },
  recordedFromPaper: {
    cs: 'Zapsáno z papíru',
    sk: 'Zapísané z papiera',
    en: 'Recorded from paper',
  },
  otherParent: { cs: 'zákonný zástupce', sk: 'zákonný zástupca', en: 'a guardian' },
  paperDoctorNote: {
    cs: 'Doloženo potvrzením od lékaře',
    sk: 'Doložené potvrdením od lekára',
    en: 'A doctor’s note was shown',
  },
  affectedLessons: { cs: 'Dotčené hodiny', sk: 'Dotknuté hodiny', en: 'Affected lessons' },
  unrecordedHint: {
    cs: 'Šedé hodiny ještě nejsou zapsané v třídní knize.',
    sk: 'Sivé hodiny ešte nie sú zapísané v triednej knihe.',
    en: 'Grey lessons are not in the Class Book yet.',
  },
  noLessons: {
    cs: 'V této době není žádná výuka.',
    sk: 'V tomto čase nie je žiadne vyučovanie.',
    en: 'There are no lessons at this time.',
  },
  noExcuses: {
    cs: 'V tomto pololetí žádné omluvenky',
    sk: 'V tomto polroku žiadne ospravedlnenky',
    en: 'No excuses this semester',
  },
  closedSemester: {
    cs: 'Dny v uzavřeném pololetí už nelze změnit.',
    sk: 'Dni v uzavretom polroku už nemožno zmeniť.',
    en: 'Days in the closed semester can no longer change.',
  },

  withdraw: { cs: 'Vzít zpět', sk: 'Vziať späť', en: 'Withdraw' },
  withdrawTitle: {
    cs: 'Vzít omluvenku zpět?',
    sk: 'Vziať ospravedlnenku späť?',
    en: 'Withdraw the excuse?',
  },
  withdrawMessage: {
    cs: 'Škola o ní nebude rozhodovat a hodiny zůstanou neomluvené. Můžete poslat novou.',
    sk: 'Škola o nej nebude rozhodovať a hodiny zostanú neospravedlnené. Môžete poslať novú.',
    en: 'The school will not decide on it and the hours stay unexcused. You can send a new one.',
  },

  approve: { cs: 'Schválit', sk: 'Schváliť', en: 'Approve' },
  reject: { cs: 'Zamítnout', sk: 'Zamietnuť', en: 'Reject' },
  rejectHint: {
    cs: 'Důvod uvidí žák i jeho rodiče.',
    sk: 'Dôvod uvidí žiak aj jeho rodičia.',
    en: 'The student and their parents will see the reason.',
  },
  revoke: { cs: 'Zrušit schválení', sk: 'Zrušiť schválenie', en: 'Take back the approval' },
  revokeHint: {
    cs: 'Omluvenka bude zamítnutá a hodiny znovu neomluvené. Důvod uvidí žák i jeho rodiče.',
    sk: 'Ospravedlnenka bude zamietnutá a hodiny znova neospravedlnené. Dôvod uvidí žiak aj jeho rodičia.',
    en: 'The excuse will be rejected and its hours unexcused again. The student and their parents will see the reason.',
  },

  pendingView: { cs: 'K vyřízení', sk: 'Na vybavenie', en: 'To decide' },
  decidedView: { cs: 'Vyřízené', sk: 'Vybavené', en: 'Decided' },
  class: { cs: 'Třída', sk: 'Trieda', en: 'Class' },
  allClasses: { cs: 'Všechny třídy', sk: 'Všetky triedy', en: 'All classes' },
  pendingCount: {
    cs: {
      one: '{{count}} čeká na schválení',
      few: '{{count}} čekají na schválení',
      other: '{{count}} čeká na schválení',
    },
    sk: {
      one: '{{count}} čaká na schválenie',
      few: '{{count}} čakajú na schválenie',
      other: '{{count}} čaká na schválenie',
    },
    en: { one: '{{count}} awaits approval', other: '{{count}} await approval' },
  },
  pendingEmpty: { cs: 'Vše je vyřízené', sk: 'Všetko je vybavené', en: 'Nothing to decide' },
  decidedEmpty: {
    cs: 'Zatím žádná vyřízená omluvenka',
    sk: 'Zatiaľ žiadna vybavená ospravedlnenka',
    en: 'No decided excuses yet',
  },
  queueHint: {
    cs: 'Omluvenky od rodičů a zletilých žáků chodí třídnímu učiteli.',
    sk: 'Ospravedlnenky od rodičov a plnoletých žiakov chodia triednemu učiteľovi.',
    en: 'Excuses from parents and adult students go to the class teacher.',
  },
  page: {
    cs: 'Strana {{number}} / {{total}}',
    sk: 'Strana {{number}} / {{total}}',
    en: 'Page {{number}} of {{total}}',
  },
  previousPage: { cs: 'Předchozí strana', sk: 'Predchádzajúca strana', en: 'Previous page' },
  nextPage: { cs: 'Další strana', sk: 'Ďalšia strana', en: 'Next page' },
});
