import type { Profile } from '@sis/contract/profile';
import type { Role } from '@sis/contract/route';
import { randomUUID } from 'node:crypto';

/** Tuesday 12 January 2027, 9:00 in Prague. */
export const TEST_NOW = new Date('2027-01-12T08:00:00Z');

export function createTestProfile(role: Role, givenName = 'Alena'): Profile {
  const familyName = 'Nováková';
  return {
    user: {
      id: randomUUID(),
      role,
      givenName,
      familyName,
      displayName: `${givenName} ${familyName}`,
      email: 'novakova@school.example',
      language: 'en',
    },
    school: {
      id: randomUUID(),
      name: 'ZŠ Lipová',
      country: 'CZ',
      defaultLanguage: 'cs',
      allowsMinusMarks: false,
      unexcusedThresholdHours: 10,
    },
    semesters: [
      {
        id: randomUUID(),
        schoolYearId: randomUUID(),
        schoolYearName: '2026/2027',
        number: 1,
        startDate: '2026-09-01',
        endDate: '2027-01-31',
        state: 'open',
      },
    ],
    students: [],
    homeroomClasses: [],
  };
}
