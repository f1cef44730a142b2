import type { AssignmentErrorCode } from '@sis/contract/assignments';
import { addErrorTexts } from '../../i18n/error-texts.ts';

addErrorTexts<AssignmentErrorCode>({
  due_in_past: {
    cs: 'Tento termín už uplynul.',
    sk: 'Tento termín už uplynul.',
    en: 'This due time has already passed.',
  },
  due_outside_school_year: {
    cs: 'Termín musí být v tomto školním roce.',
    sk: 'Termín musí byť v tomto školskom roku.',
    en: 'The due date must be in this school year.',
  },
  upload_unavailable: {
    cs: 'Nahraný soubor už není k dispozici. Nahrajte ho znovu.',
    sk: 'Nahraný súbor už nie je k dispozícii. Nahrajte ho znova.',
    en: 'The uploaded file is no longer available. Upload it again.',
  },
  submission_file_required: {
    cs: 'K tomuto úkolu je potřeba odevzdat soubor.',
    sk: 'K tejto úlohe treba odovzdať súbor.',
    en: 'This assignment needs a file.',
  },
  submission_file_not_accepted: {
    cs: 'K tomuto úkolu se soubor neodevzdává.',
    sk: 'K tejto úlohe sa súbor neodovzdáva.',
    en: 'No file is handed in for this assignment.',
  },
  no_submitted_files: {
    cs: 'Zatím nikdo neodevzdal soubor.',
    sk: 'Zatiaľ nikto neodovzdal súbor.',
    en: 'Nobody has handed in a file yet.',
  },
});
