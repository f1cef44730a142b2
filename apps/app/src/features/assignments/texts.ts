import { defineTexts } from '../../i18n/define-texts.ts';

export const useAssignmentTexts = defineTexts('assignments', {
  assignments: { cs: 'Úkoly', sk: 'Úlohy', en: 'Assignments' },
  assignment: { cs: 'Úkol', sk: 'Úloha', en: 'Assignment' },
  dueAt: { cs: 'Termín: {{time}}', sk: 'Termín: {{time}}', en: 'Due: {{time}}' },
  dueBy: { cs: 'do {{time}}', sk: 'do {{time}}', en: 'by {{time}}' },
  assignedOn: { cs: 'Zadáno {{date}}', sk: 'Zadané {{date}}', en: 'Set on {{date}}' },
  due: { cs: 'Čeká', sk: 'Čaká', en: 'Due' },
  dueFile: { cs: 'Odevzdává se soubor', sk: 'Odovzdáva sa súbor', en: 'Hand in a file' },
  overdue: { cs: 'Po termínu', sk: 'Po termíne', en: 'Overdue' },
  done: { cs: 'Hotovo', sk: 'Hotovo', en: 'Done' },
  submitted: { cs: 'Odevzdáno', sk: 'Odovzdané', en: 'Submitted' },
  late: { cs: 'Pozdě', sk: 'Neskoro', en: 'Late' },
  progress: {
    cs: '{{status}} {{submissionCount}} z {{studentCount}}',
    sk: '{{status}} {{submissionCount}} z {{studentCount}}',
    en: '{{status}}: {{submissionCount}} of {{studentCount}}',
  },
  missing: { cs: 'Chybí', sk: 'Chýba', en: 'Missing' },
  unavailableTitle: {
    cs: 'Úkol není k dispozici',
    sk: 'Úloha nie je k dispozícii',
    en: 'The assignment is not available',
  },
  unavailableMessage: {
    cs: 'Byl smazán, nebo k němu nemáte přístup.',
    sk: 'Bola zmazaná alebo k nej nemáte prístup.',
    en: 'It was deleted, or you have no access to it.',
  },
});
