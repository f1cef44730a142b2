import type { PeopleErrorCode } from '@sis/contract/people';
import { addErrorTexts } from '../../i18n/error-texts.ts';

addErrorTexts<PeopleErrorCode>({
  last_admin_required: {
    cs: 'Škola by zůstala bez vedení. Nejdřív dejte práva vedení někomu dalšímu, kdo už má účet.',
    sk: 'Škola by zostala bez vedenia. Najprv dajte práva vedenia niekomu ďalšiemu, kto už má účet.',
    en: 'The school would be left without management. First give management rights to someone else who has an account.',
  },
  student_email_shared: {
    cs: 'Tuto adresu má {{name}}. Žák nemůže mít stejnou adresu jako někdo jiný.',
    sk: 'Túto adresu má {{name}}. Žiak nemôže mať rovnakú adresu ako niekto iný.',
    en: '{{name}} has this address. A student cannot share an address with anyone.',
  },
  email_in_use: {
    cs: 'Tuto adresu už má ve stejné roli {{name}}.',
    sk: 'Túto adresu už má v rovnakej role {{name}}.',
    en: '{{name}} already has this address in the same role.',
  },
  birth_date_in_future: {
    cs: 'Datum narození nemůže být v budoucnosti.',
    sk: 'Dátum narodenia nemôže byť v budúcnosti.',
    en: 'The date of birth cannot be in the future.',
  },
  date_outside_class_year: {
    cs: 'Vyberte den ve školním roce {{name}}.',
    sk: 'Vyberte deň v školskom roku {{name}}.',
    en: 'Choose a day in the school year {{name}}.',
  },
  date_before_student_records: {
    cs: 'Změnily by se zapsané hodiny, známky nebo uzavřené pololetí. Vyberte {{earliestDate}} nebo později.',
    sk: 'Zmenili by sa zapísané hodiny, známky alebo uzavretý polrok. Vyberte {{earliestDate}} alebo neskôr.',
    en: 'This would change recorded lessons, grades or a closed semester. Choose {{earliestDate}} or later.',
  },
  student_still_enrolled: {
    cs: 'Žák je stále ve třídě. Nejdřív zapište jeho odchod ze školy.',
    sk: 'Žiak je stále v triede. Najprv zapíšte jeho odchod zo školy.',
    en: 'The student is still in a class. Record their departure first.',
  },
  person_not_invitable: {
    cs: 'Pozvat lze jen toho, kdo má vlastní e-mail a ještě nemá účet.',
    sk: 'Pozvať možno iba toho, kto má vlastný e-mail a ešte nemá účet.',
    en: 'Only a person with their own e-mail address and no account can be invited.',
  },
});
