import { defineImportNotices } from '../import-error.ts';

type Limit = { limit: number };
type Value = { value: string };
type Name = { name: string };
type NameAndEmail = { name: string; email: string };

/** The causes for which a whole list is refused. */
export const { createError } = defineImportNotices({
  unpackedTooLarge: ({ limit }: Limit) => `The workbook unpacks to more than ${limit} MB.`,
  rowOutOfRange: ({ limit }: Limit) => `The file continues past row ${limit}.`,
  tooManyColumns: ({ limit }: Limit) => `The file has more than ${limit} columns.`,
  legacyWorkbook: () =>
    'The file is an Excel 97-2003 or password-protected workbook. Save it as XLSX or CSV, without a password.',
  damagedWorkbook: () =>
    'The file is damaged or is not an XLSX workbook. Save it again as XLSX or CSV.',
  unsupportedFormat: () =>
    'The file is neither CSV text nor an XLSX workbook. Save it as XLSX or as CSV in UTF-8.',
  unbalancedQuotes: () => 'A quotation mark is misplaced or never closed.',
  extraCells: ({ value }: Value) =>
    `"${value}" is beyond the last heading. Quote any value that contains the separator.`,
  noPeople: () => 'The file lists no student or teacher.',
  headerNotFound: () =>
    'No heading row was found. The list needs name headings such as "Příjmení" and "Jméno", "Priezvisko" and "Meno", or "Surname" and "First name".',
  missingNameColumn: () =>
    'The list needs a surname column and a given name column, or one column with the full name.',
  duplicateColumn: (params: { first: number; second: number; heading: string }) =>
    `Columns ${params.first} and ${params.second} ("${params.heading}") hold the same field. Rename or remove one.`,
  unknownColumn: ({ column }: { column: number }) => `The list has no column ${column}.`,
  unknownRole: () =>
    'Students cannot be told from teachers here. Fill in a "Class" or "Role" column, or choose the role (--role).',
  missingName: () => 'The name is empty.',
  severalNames: ({ value }: Value) =>
    `"${value}" looks like several names. Give each person their own row or column.`,
  invalidName: ({ value }: Value) => `A given name and a surname are expected, found "${value}".`,
  invalidEmail: ({ value }: Value) => `"${value}" is not an e-mail address.`,
  invalidDate: ({ value }: Value) => `"${value}" is not a date. Write it as 31. 12. 2014.`,
  ambiguousDate: ({ value }: Value) =>
    `The date "${value}" is ambiguous: day/month or month/day. Write dates as 31. 12. 2014 or 2014-12-31.`,
  futureBirthDate: ({ value }: Value) => `The birth date ${value} is in the future.`,
  invalidSex: ({ value }: Value) => `"${value}" is not a sex. Write M, or Ž or F.`,
  valueTooLong: ({ heading, limit }: Limit & { heading: string }) =>
    `The value under "${heading}" is longer than ${limit} characters.`,
  tooManyParents: ({ limit }: Limit) => `The student has more than ${limit} parents.`,
  missingClass: ({ name }: Name) => `The student ${name} has no class.`,
  ambiguousRows: ({ name, otherRow }: Name & { otherRow: number }) =>
    `${name} is also in row ${otherRow}, and may be the same person or a namesake. Remove one row, or fill in birth dates or e-mail addresses that settle it.`,
  conflictingEmail: ({ name, email, otherRow }: NameAndEmail & { otherRow: number }) =>
    `${name} has the address ${email}, which row ${otherRow} gives to someone else.`,
  emailOfOtherPerson: ({ name, email, otherName }: NameAndEmail & { otherName: string }) =>
    `${name} has the address ${email}, which in this school belongs to ${otherName}.`,
  ambiguousStudent: ({ name }: Name) =>
    `${name} may be a student who is already in the school, or a namesake. List every student of that name with birth date and current class.`,
  ambiguousTeacher: ({ name }: Name) =>
    `The name, code and address of ${name} do not identify one teacher. Give each teacher the name and code that the timetable uses.`,
  emailOfStudentAccount: ({ name, email }: NameAndEmail) =>
    `The student ${name} signs in with ${email}, so no parent or teacher can have that address.`,
  secondClassTeacher: ({ name, value, otherRow }: Name & Value & { otherRow: number }) =>
    `${name} and the teacher in row ${otherRow} are both class teacher of ${value}.`,
  noSchoolYear: () => 'The school has no current or future school year to import into.',
});

/** What an import leaves out or assumes. */
export const { createWarning } = defineImportNotices({
  sheetWithoutHeader: ({ name }: Name) => `The sheet "${name}" has no name headings.`,
  unusedColumn: ({ column, heading }: { column: number; heading: string }) =>
    `Column ${column} ("${heading}") is not used.`,
  rowWithoutPerson: ({ value }: Value) => `"${value}" is not a person.`,
  unsupportedRole: ({ value }: Value) => `The role "${value}" is neither student nor teacher.`,
  notLegalGuardian: ({ name }: Name) => `The contact ${name} is not a legal guardian.`,
  additionalEmail: ({ email }: { email: string }) =>
    `A person has one address, so ${email} is not used.`,
  sharedStudentEmail: ({ name, email }: NameAndEmail) =>
    `The student ${name} gets no e-mail: ${email} is also the address of a parent, a member of staff or another student.`,
  sharedParentEmail: ({ name, email, otherName }: NameAndEmail & { otherName: string }) =>
    `${name} shares ${email} with ${otherName}, so both use the profile of ${otherName}.`,
  accountEmailKept: ({ name, email }: NameAndEmail) =>
    `${name} already signs in with another address, so ${email} is not used.`,
  removedUser: ({ name }: Name) => `${name} was removed from the school and is not restored.`,
  endedParentLink: ({ name, studentName }: Name & { studentName: string }) =>
    `The link of ${name} to ${studentName} was ended and is not restored.`,
  studentLeft: ({ name, date }: Name & { date: string }) => `${name} left the school on ${date}.`,
  unknownHomeroomClass: ({ name, value }: Name & Value) =>
    `${name} is not made class teacher of "${value}", which is not a class.`,
  nameOrderAssumed: ({ heading }: { heading: string }) =>
    `The heading "${heading}" does not say whether the surname comes first. Check the names.`,
  nameSplitAssumed: ({ givenName, familyName }: { givenName: string; familyName: string }) =>
    `The name is read as surname "${familyName}" and given name "${givenName}".`,
  parentNameMissing: ({ name, email }: NameAndEmail) =>
    `The parent ${email} has no name and is shown as "${name}".`,
});
