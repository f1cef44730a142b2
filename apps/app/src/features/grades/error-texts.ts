import type { GradeErrorCode } from '@sis/contract/grades';
import { addErrorTexts } from '../../i18n/error-texts.ts';
import { addValidationTexts } from '../../i18n/validation-texts.ts';

addErrorTexts<GradeErrorCode>({
  grade_result_missing: {
    cs: 'Zadejte známku nebo body.',
    sk: 'Zadajte známku alebo body.',
    en: 'Enter a grade or points.',
  },
  minus_marks_disabled: {
    cs: 'Škola nepoužívá známky s minusem.',
    sk: 'Škola nepoužíva známky s mínusom.',
    en: 'The school does not use minus marks.',
  },
  max_points_missing: {
    cs: 'K bodům zadejte také maximum bodů.',
    sk: 'K bodom zadajte aj maximum bodov.',
    en: 'Points need a maximum.',
  },
  points_above_maximum: {
    cs: 'Body nesmějí překročit maximum ({{maxPoints}}).',
    sk: 'Body nesmú prekročiť maximum ({{maxPoints}}).',
    en: 'Points must not exceed the maximum ({{maxPoints}}).',
  },
  student_not_in_course: {
    cs: '{{studentName}} ke zvolenému datu do této třídy či skupiny nepatří.',
    sk: '{{studentName}} k zvolenému dátumu do tejto triedy či skupiny nepatrí.',
    en: '{{studentName}} is not in this class or group on the chosen date.',
  },
});

addValidationTexts({
  too_many_decimals: {
    cs: 'Zadejte nejvýše dvě desetinná místa.',
    sk: 'Zadajte najviac dve desatinné miesta.',
    en: 'Enter at most two decimal places.',
  },
});
