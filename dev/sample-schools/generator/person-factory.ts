import type { Role } from '@sis/contract/route';
import { addDays } from '@sis/rules/dates';
import type { Sex } from '@sis/server/db/tables.generated';
import type { SampleStudent, SampleTeacher, SampleUser } from '../model.ts';
import type { SchoolProfile } from '../profiles/profile.ts';
import type { Random } from '../random.ts';

const FEMALE_TEACHER_RATE = 0.7;
const SECOND_PARENT_RATE = 0.6;

export interface Family {
  names: Record<Sex, string>;
  parents: SampleUser[];
}

/** Creates the people of one school, with unique e-mail addresses and teacher codes. */
export class PersonFactory {
  readonly #profile: SchoolProfile;
  readonly #random: Random;
  readonly #useCounts = new Map<string, number>();
  readonly #unusedItems = new Map<readonly unknown[], unknown[]>();

  constructor(profile: SchoolProfile, random: Random) {
    this.#profile = profile;
    this.#random = random;
  }

  /** Samples without replacement, and starts again when `items` is exhausted. */
  #drawItem<Item>(items: readonly Item[]): Item {
    const unused = (this.#unusedItems.get(items) ?? []) as Item[];
    const candidates = unused.length > 0 ? unused : items;
    const item = this.#random.pickItem(candidates);
    this.#unusedItems.set(
      items,
      candidates.filter((candidate) => candidate !== item),
    );
    return item;
  }

  #makeUnique(text: string): string {
    const useCount = (this.#useCounts.get(text) ?? 0) + 1;
    this.#useCounts.set(text, useCount);
    return useCount === 1 ? text : `${text}${useCount}`;
  }

  #createUser(role: Role, sex: Sex, familyNames: Family['names']): SampleUser {
    const { vocabulary, emailDomain } = this.#profile;
    const givenNames = role === 'student' ? vocabulary.childNames : vocabulary.adultNames;
    const givenName = this.#drawItem(givenNames[sex]);
    const familyName = familyNames[sex];
    const localPart = `${givenName}.${familyName}`.normalize('NFD').replace(/\p{M}/gu, '');
    const email = `${this.#makeUnique(localPart.toLowerCase())}@${emailDomain}`;
    return { id: this.#random.nextId(), role, givenName, familyName, sex, email };
  }

  #drawFamilyNames(): Family['names'] {
    return this.#drawItem(this.#profile.vocabulary.familyNames);
  }

  createTeacher(subjectCodes: readonly string[]): SampleTeacher {
    const sex = this.#random.nextBoolean(FEMALE_TEACHER_RATE) ? 'female' : 'male';
    const user = this.#createUser('teacher', sex, this.#drawFamilyNames());
    return { ...user, subjectCodes, shortCode: this.#makeUnique(user.familyName.slice(0, 3)) };
  }

  createFamily(): Family {
    const names = this.#drawFamilyNames();
    const parents = [this.#createUser('parent', 'female', names)];
    if (this.#random.nextBoolean(SECOND_PARENT_RATE)) {
      parents.push(this.#createUser('parent', 'male', names));
    }
    return { names, parents };
  }

  /** Creates a family whose parent is a second profile of the given teacher. */
  createTeacherFamily({ givenName, familyName, sex, email }: SampleTeacher): Family {
    const names = this.#random.pickItem(
      this.#profile.vocabulary.familyNames.filter((forms) => forms[sex] === familyName),
    );
    const id = this.#random.nextId();
    return { names, parents: [{ id, role: 'parent', givenName, familyName, sex, email }] };
  }

  /** `yearLevel` is the student's level in the school year that starts in `startYear`. */
  createStudent(family: Family, sex: Sex, yearLevel: number, startYear: number): SampleStudent {
    const user = this.#createUser('student', sex, family.names);
    const earliestBirthDate = `${startYear - this.#profile.entryAge - yearLevel}-09-01`;
    return {
      ...user,
      email: yearLevel >= this.#profile.firstLevelWithEmail ? user.email : null,
      birthDate: addDays(earliestBirthDate, this.#random.nextInteger(0, 364)),
      parents: family.parents,
      // Squaring skews the distribution towards good grades.
      meanGrade: 1.1 + 2.6 * this.#random.nextFloat() ** 2,
    };
  }
}
