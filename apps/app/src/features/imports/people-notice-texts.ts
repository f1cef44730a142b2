import type { PeopleNoticeCode } from '@sis/contract/import-notices';
import type { Translation } from '../../i18n/define-texts.ts';

export const PEOPLE_NOTICE_TEXTS: Record<PeopleNoticeCode, Translation> = {
  unpackedTooLarge: {
    cs: 'Sešit má po rozbalení přes {{limit}} MB.',
    sk: 'Zošit má po rozbalení viac ako {{limit}} MB.',
    en: 'The workbook unpacks to more than {{limit}} MB.',
  },
  rowOutOfRange: {
    cs: 'Soubor pokračuje za řádkem {{limit}}.',
    sk: 'Súbor pokračuje za riadkom {{limit}}.',
    en: 'The file continues past row {{limit}}.',
  },
  tooManyColumns: {
    cs: 'Soubor má více než {{limit}} sloupců.',
    sk: 'Súbor má viac ako {{limit}} stĺpcov.',
    en: 'The file has more than {{limit}} columns.',
  },
  legacyWorkbook: {
    cs: 'Sešit je ve formátu Excel 97–2003 nebo je chráněn heslem. Uložte ho bez hesla jako XLSX nebo CSV.',
    sk: 'Zošit je vo formáte Excel 97–2003 alebo je chránený heslom. Uložte ho bez hesla ako XLSX alebo CSV.',
    en: 'The workbook is in Excel 97–2003 format or has a password. Save it as XLSX or CSV, without a password.',
  },
  damagedWorkbook: {
    cs: 'Soubor je poškozený, nebo to není sešit XLSX. Uložte ho znovu jako XLSX nebo CSV.',
    sk: 'Súbor je poškodený alebo to nie je zošit XLSX. Uložte ho znova ako XLSX alebo CSV.',
    en: 'The file is damaged or is not an XLSX workbook. Save it again as XLSX or CSV.',
  },
  unsupportedFormat: {
    cs: 'Soubor není CSV ani sešit XLSX. Uložte ho jako XLSX nebo CSV v UTF-8.',
    sk: 'Súbor nie je CSV ani zošit XLSX. Uložte ho ako XLSX alebo CSV v UTF-8.',
    en: 'The file is neither CSV nor an XLSX workbook. Save it as XLSX or as CSV in UTF-8.',
  },
  unbalancedQuotes: {
    cs: 'Uvozovky jsou na špatném místě nebo nejsou uzavřené.',
    sk: 'Úvodzovky sú na nesprávnom mieste alebo nie sú uzavreté.',
    en: 'A quotation mark is misplaced or never closed.',
  },
  extraCells: {
    cs: '„{{value}}“ je až za posledním sloupcem. Hodnoty, které obsahují oddělovač, dejte do uvozovek.',
    sk: '„{{value}}“ je až za posledným stĺpcom. Hodnoty, ktoré obsahujú oddeľovač, dajte do úvodzoviek.',
    en: '“{{value}}” is beyond the last column. Quote any value that contains the separator.',
  },
  noPeople: {
    cs: 'V souboru není žádný žák ani učitel.',
    sk: 'V súbore nie je žiadny žiak ani učiteľ.',
    en: 'The file lists no student or teacher.',
  },
  headerNotFound: {
    cs: 'Nenašli jsme řádek se záhlavím. Vyberte ho a určete, co je ve kterém sloupci.',
    sk: 'Nenašli sme riadok s hlavičkou. Vyberte ho a určte, čo je v ktorom stĺpci.',
    en: 'No heading row was found. Choose it, and say what each column holds.',
  },
  missingNameColumn: {
    cs: 'Určete sloupce s příjmením a jménem, nebo jeden sloupec s celým jménem.',
    sk: 'Určte stĺpce s priezviskom a menom alebo jeden stĺpec s celým menom.',
    en: 'Choose the columns with the surname and the given name, or one with the full name.',
  },
  duplicateColumn: {
    cs: 'Sloupce {{first}} a {{second}} („{{heading}}“) obsahují stejný údaj. Jeden z nich změňte nebo vynechte.',
    sk: 'Stĺpce {{first}} a {{second}} („{{heading}}“) obsahujú rovnaký údaj. Jeden z nich zmeňte alebo vynechajte.',
    en: 'Columns {{first}} and {{second}} (“{{heading}}”) hold the same field. Change or skip one.',
  },
  unknownColumn: {
    cs: 'Seznam nemá sloupec {{column}}.',
    sk: 'Zoznam nemá stĺpec {{column}}.',
    en: 'The list has no column {{column}}.',
  },
  unknownRole: {
    cs: 'Nelze poznat, zda jde o žáky, nebo učitele. Vyberte, kdo je v seznamu.',
    sk: 'Nedá sa určiť, či ide o žiakov, alebo učiteľov. Vyberte, kto je v zozname.',
    en: 'Students cannot be told from teachers here. Choose who is in the list.',
  },
  missingName: { cs: 'Chybí jméno.', sk: 'Chýba meno.', en: 'The name is empty.' },
  severalNames: {
    cs: '„{{value}}“ vypadá jako několik jmen. Každého uveďte ve vlastním řádku nebo sloupci.',
    sk: '„{{value}}“ vyzerá ako viac mien. Každého uveďte vo vlastnom riadku alebo stĺpci.',
    en: '“{{value}}” looks like several names. Give each person their own row or column.',
  },
  invalidName: {
    cs: 'Místo „{{value}}“ má být jméno a příjmení.',
    sk: 'Namiesto „{{value}}“ má byť meno a priezvisko.',
    en: 'A given name and a surname are expected, not “{{value}}”.',
  },
  invalidEmail: {
    cs: '„{{value}}“ není e-mailová adresa.',
    sk: '„{{value}}“ nie je e-mailová adresa.',
    en: '“{{value}}” is not an e-mail address.',
  },
  invalidDate: {
    cs: '„{{value}}“ není datum. Pište ho jako 31. 12. 2014.',
    sk: '„{{value}}“ nie je dátum. Píšte ho ako 31. 12. 2014.',
    en: '“{{value}}” is not a date. Write it as 31. 12. 2014.',
  },
  ambiguousDate: {
    cs: 'U data „{{value}}“ nelze poznat den od měsíce. Pište ho jako 31. 12. 2014.',
    sk: 'Pri dátume „{{value}}“ sa nedá rozlíšiť deň od mesiaca. Píšte ho ako 31. 12. 2014.',
    en: 'In “{{value}}” the day cannot be told from the month. Write it as 31. 12. 2014.',
  },
  futureBirthDate: {
    cs: 'Datum narození {{value}} je v budoucnosti.',
    sk: 'Dátum narodenia {{value}} je v budúcnosti.',
    en: 'The date of birth {{value}} is in the future.',
  },
  invalidSex: {
    cs: '„{{value}}“ není pohlaví. Pište M nebo Ž.',
    sk: '„{{value}}“ nie je pohlavie. Píšte M alebo Ž.',
    en: '“{{value}}” is not a sex. Write M or F.',
  },
  valueTooLong: {
    cs: 'Hodnota ve sloupci „{{heading}}“ má více než {{limit}} znaků.',
    sk: 'Hodnota v stĺpci „{{heading}}“ má viac ako {{limit}} znakov.',
    en: 'The value under “{{heading}}” is longer than {{limit}} characters.',
  },
  tooManyParents: {
    cs: 'Žák má příliš mnoho zástupců (nejvýše {{limit}}).',
    sk: 'Žiak má priveľa zástupcov (najviac {{limit}}).',
    en: 'The student has more than {{limit}} parents.',
  },
  missingClass: {
    cs: '{{name}} nemá třídu.',
    sk: '{{name}} nemá triedu.',
    en: '{{name}} has no class.',
  },
  ambiguousRows: {
    cs: '{{name}} je i na řádku {{otherRow}}. Jeden řádek smažte, nebo jmenovce odlište datem narození či e-mailem.',
    sk: '{{name}} je aj v riadku {{otherRow}}. Jeden riadok vymažte alebo menovcov odlíšte dátumom narodenia či e-mailom.',
    en: '{{name}} is also in row {{otherRow}}. Remove one row, or tell the namesakes apart by date of birth or e-mail.',
  },
  conflictingEmail: {
    cs: '{{name}} má adresu {{email}}, kterou má na řádku {{otherRow}} někdo jiný.',
    sk: '{{name}} má adresu {{email}}, ktorú má v riadku {{otherRow}} niekto iný.',
    en: '{{name}} has the address {{email}}, which row {{otherRow}} gives to someone else.',
  },
  emailOfOtherPerson: {
    cs: '{{name}} má adresu {{email}}, kterou už ve škole používá {{otherName}}.',
    sk: '{{name}} má adresu {{email}}, ktorú už v škole používa {{otherName}}.',
    en: '{{name}} has the address {{email}}, which in this school belongs to {{otherName}}.',
  },
  ambiguousStudent: {
    cs: '{{name}} může být žák, který už ve škole je, nebo jmenovec. Uveďte všechny žáky toho jména s datem narození a třídou.',
    sk: '{{name}} môže byť žiak, ktorý už v škole je, alebo menovec. Uveďte všetkých žiakov toho mena s dátumom narodenia a triedou.',
    en: '{{name}} may be a student of the school or a namesake. List every student of that name with date of birth and class.',
  },
  ambiguousTeacher: {
    cs: '{{name}}: jméno, zkratka a adresa neurčují jednoho učitele. Použijte jméno a zkratku z rozvrhu.',
    sk: '{{name}}: meno, skratka a adresa neurčujú jedného učiteľa. Použite meno a skratku z rozvrhu.',
    en: 'The name, code and address of {{name}} do not identify one teacher. Use the name and code from the timetable.',
  },
  emailOfStudentAccount: {
    cs: 'Adresou {{email}} se přihlašuje žák {{name}}, takže ji nemůže mít rodič ani učitel.',
    sk: 'Adresou {{email}} sa prihlasuje žiak {{name}}, takže ju nemôže mať rodič ani učiteľ.',
    en: 'The student {{name}} signs in with {{email}}, so no parent or teacher can have that address.',
  },
  secondClassTeacher: {
    cs: '{{name}} i učitel na řádku {{otherRow}} mají třídnictví v {{value}}.',
    sk: '{{name}} aj učiteľ v riadku {{otherRow}} majú triednictvo v {{value}}.',
    en: '{{name}} and the teacher in row {{otherRow}} are both class teacher of {{value}}.',
  },
  noSchoolYear: {
    cs: 'Škola nemá probíhající ani budoucí školní rok. Nejdřív ho založte.',
    sk: 'Škola nemá prebiehajúci ani budúci školský rok. Najprv ho založte.',
    en: 'The school has no current or future school year. Create one first.',
  },
  sheetWithoutHeader: {
    cs: 'List „{{name}}“ nemá záhlaví se jmény.',
    sk: 'Hárok „{{name}}“ nemá hlavičku s menami.',
    en: 'The sheet “{{name}}” has no name headings.',
  },
  unusedColumn: {
    cs: 'Sloupec {{column}} („{{heading}}“) se nepoužije.',
    sk: 'Stĺpec {{column}} („{{heading}}“) sa nepoužije.',
    en: 'Column {{column}} (“{{heading}}”) is not used.',
  },
  rowWithoutPerson: {
    cs: '„{{value}}“ není osoba.',
    sk: '„{{value}}“ nie je osoba.',
    en: '“{{value}}” is not a person.',
  },
  unsupportedRole: {
    cs: 'Role „{{value}}“ není žák ani učitel.',
    sk: 'Rola „{{value}}“ nie je žiak ani učiteľ.',
    en: 'The role “{{value}}” is neither student nor teacher.',
  },
  notLegalGuardian: {
    cs: '{{name}} není zákonný zástupce.',
    sk: '{{name}} nie je zákonný zástupca.',
    en: '{{name}} is not a legal guardian.',
  },
  additionalEmail: {
    cs: 'Každý má jen jednu adresu, {{email}} se nepoužije.',
    sk: 'Každý má iba jednu adresu, {{email}} sa nepoužije.',
    en: 'A person has one address, so {{email}} is not used.',
  },
  sharedStudentEmail: {
    cs: '{{name}} zůstane bez e-mailu: adresu {{email}} má i rodič, učitel nebo jiný žák.',
    sk: '{{name}} zostane bez e-mailu: adresu {{email}} má aj rodič, učiteľ alebo iný žiak.',
    en: '{{name}} gets no e-mail: {{email}} is also the address of a parent, a teacher or another student.',
  },
  sharedParentEmail: {
    cs: '{{name}} a {{otherName}} mají stejnou adresu {{email}}, budou tedy mít společný profil.',
    sk: '{{name}} a {{otherName}} majú rovnakú adresu {{email}}, budú teda mať spoločný profil.',
    en: '{{name}} and {{otherName}} share {{email}}, so they share one profile.',
  },
  accountEmailKept: {
    cs: '{{name}} se už přihlašuje jinou adresou, {{email}} se nepoužije.',
    sk: '{{name}} sa už prihlasuje inou adresou, {{email}} sa nepoužije.',
    en: '{{name}} already signs in with another address, so {{email}} is not used.',
  },
  removedUser: {
    cs: '{{name}} má ukončený přístup a import ho neobnoví.',
    sk: '{{name}} má ukončený prístup a import ho neobnoví.',
    en: 'The access of {{name}} was ended and is not restored.',
  },
  endedParentLink: {
    cs: 'Ukončené propojení se neobnoví: {{name}} a {{studentName}}.',
    sk: 'Ukončené prepojenie sa neobnoví: {{name}} a {{studentName}}.',
    en: 'The link of {{name}} to {{studentName}} was ended and is not restored.',
  },
  studentLeft: {
    cs: '{{name}}: odchod ze školy {{date}}.',
    sk: '{{name}}: odchod zo školy {{date}}.',
    en: '{{name}} left the school on {{date}}.',
  },
  unknownHomeroomClass: {
    cs: '{{name}} nedostane třídnictví: „{{value}}“ není třída.',
    sk: '{{name}} nedostane triednictvo: „{{value}}“ nie je trieda.',
    en: '{{name}} is not made class teacher of “{{value}}”, which is not a class.',
  },
  nameOrderAssumed: {
    cs: 'Ze záhlaví „{{heading}}“ není jasné, zda je příjmení první. Zkontrolujte jména.',
    sk: 'Z hlavičky „{{heading}}“ nie je jasné, či je priezvisko prvé. Skontrolujte mená.',
    en: 'The heading “{{heading}}” does not say whether the surname comes first. Check the names.',
  },
  nameSplitAssumed: {
    cs: 'Načteno jako příjmení „{{familyName}}“ a jméno „{{givenName}}“.',
    sk: 'Načítané ako priezvisko „{{familyName}}“ a meno „{{givenName}}“.',
    en: 'Read as the surname “{{familyName}}” and the given name “{{givenName}}”.',
  },
  parentNameMissing: {
    cs: 'Rodič {{email}} nemá jméno a zobrazí se jako „{{name}}“.',
    sk: 'Rodič {{email}} nemá meno a zobrazí sa ako „{{name}}“.',
    en: 'The parent {{email}} has no name and is shown as “{{name}}”.',
  },
};
