import { defineTexts } from '../../../i18n/define-texts.ts';

export const useExcuseFormTexts = defineTexts('excuseForm', {
  whoToExcuse: { cs: 'Koho omlouváte', sk: 'Koho ospravedlňujete', en: 'Who is excused' },
  days: { cs: 'Kdy', sk: 'Kedy', en: 'When' },
  fromDate: { cs: 'Od', sk: 'Od', en: 'From' },
  toDate: { cs: 'Do', sk: 'Do', en: 'To' },
  partOfDay: { cs: 'Jen část dne', sk: 'Len časť dňa', en: 'Only part of a day' },
  fromPeriod: {
    cs: 'První zameškaná hodina',
    sk: 'Prvá vymeškaná hodina',
    en: 'First missed period',
  },
  toPeriod: {
    cs: 'Poslední zameškaná hodina',
    sk: 'Posledná vymeškaná hodina',
    en: 'Last missed period',
  },
  startOfDay: {
    cs: 'Od začátku vyučování',
    sk: 'Od začiatku vyučovania',
    en: 'From the start of the day',
  },
  endOfDay: { cs: 'Do konce vyučování', sk: 'Do konca vyučovania', en: 'To the end of the day' },
  why: { cs: 'Proč', sk: 'Prečo', en: 'Why' },
  reason: { cs: 'Důvod', sk: 'Dôvod', en: 'Reason' },
  reasonHint: {
    cs: 'Ve škole ho uvidí jen třídní učitel a vedení.',
    sk: 'V škole ho uvidí len triedny učiteľ a vedenie.',
    en: 'At school, only the class teacher and management see it.',
  },
  illness: { cs: 'Nemoc', sk: 'Choroba', en: 'Illness' },
  appointment: { cs: 'Návštěva lékaře', sk: 'Návšteva lekára', en: 'Doctor’s appointment' },
  family: { cs: 'Rodinné důvody', sk: 'Rodinné dôvody', en: 'Family reasons' },
  transport: { cs: 'Potíže s dopravou', sk: 'Problémy s dopravou', en: 'Transport problems' },
  competition: { cs: 'Soutěž', sk: 'Súťaž', en: 'Competition' },
  doctorNote: {
    cs: 'Potvrzení od lékaře (nepovinné)',
    sk: 'Potvrdenie od lekára (nepovinné)',
    en: 'Doctor’s note (optional)',
  },
  deadline: {
    cs: 'Podle školského zákona je třeba důvod doložit do {{days}} kalendářních dnů od začátku absence.',
    sk: 'Podľa školského zákona treba dôvod doložiť do {{days}} kalendárnych dní od začiatku absencie.',
    en: 'The Education Act requires the reason within {{days}} calendar days of the absence starting.',
  },
  send: { cs: 'Odeslat omluvenku', sk: 'Odoslať ospravedlnenku', en: 'Send the excuse' },
  sent: {
    cs: 'Omluvenka byla odeslána',
    sk: 'Ospravedlnenka bola odoslaná',
    en: 'The excuse was sent',
  },
  minorTitle: {
    cs: 'Absenci omlouvají rodiče',
    sk: 'Absenciu ospravedlňujú rodičia',
    en: 'Parents excuse absences',
  },
  minorMessage: {
    cs: 'Sami se žáci omlouvají od 18 let.',
    sk: 'Sami sa žiaci ospravedlňujú od 18 rokov.',
    en: 'Students excuse themselves from the age of 18.',
  },
  paperExcuse: { cs: 'Papírová omluvenka', sk: 'Papierová ospravedlnenka', en: 'Paper excuse' },
  students: { cs: 'Žáci', sk: 'Žiaci', en: 'Students' },
  record: { cs: 'Zapsat a omluvit', sk: 'Zapísať a ospravedlniť', en: 'Record as approved' },
  noClassTitle: { cs: 'Nemáte žádnou třídu', sk: 'Nemáte žiadnu triedu', en: 'You have no class' },
  noClassMessage: {
    cs: 'Omluvenky zapisuje třídní učitel nebo vedení školy.',
    sk: 'Ospravedlnenky zapisuje triedny učiteľ alebo vedenie školy.',
    en: 'The class teacher or management records excuses.',
  },
});
