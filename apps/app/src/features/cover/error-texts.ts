import type { CoverErrorCode } from '@sis/contract/cover';
import { addErrorTexts } from '../../i18n/error-texts.ts';

addErrorTexts<CoverErrorCode>({
  absence_range_reversed: {
    cs: 'Konec nesmí být před začátkem.',
    sk: 'Koniec nesmie byť pred začiatkom.',
    en: 'The end cannot be before the start.',
  },
  absence_overlap: {
    cs: 'Na část této doby už je nepřítomnost zadaná. Upravte dny nebo hodiny.',
    sk: 'Na časť tohto času už je neprítomnosť zadaná. Upravte dni alebo hodiny.',
    en: 'An absence is already entered for part of this time. Change the days or periods.',
  },
  substitute_unavailable: {
    cs: '{{name}} nemá volno ({{date}}, hodina {{period}}). Vyberte někoho jiného.',
    sk: '{{name}} nemá voľno ({{date}}, hodina {{period}}). Vyberte niekoho iného.',
    en: '{{name}} is not free ({{date}}, period {{period}}). Choose someone else.',
  },
  move_target_occupied: {
    cs: '{{name}} nemá volno ({{date}}, hodina {{period}}). Přesuňte hodinu jinam.',
    sk: '{{name}} nemá voľno ({{date}}, hodina {{period}}). Presuňte hodinu inam.',
    en: '{{name}} is not free ({{date}}, period {{period}}). Move the lesson elsewhere.',
  },
  cover_lesson_missing: {
    cs: 'Rozvrh na {{date}} se mezitím změnil. Zahoďte návrh a připravte ho znovu.',
    sk: 'Rozvrh na {{date}} sa medzitým zmenil. Zahoďte návrh a pripravte ho znova.',
    en: 'The timetable of {{date}} has changed. Discard the draft and plan again.',
  },
});
