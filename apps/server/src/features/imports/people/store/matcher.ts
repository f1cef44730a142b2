import { groupBy } from '@sis/rules/collections';
import type { ListedPerson } from '../model.ts';
import type { User } from './snapshot.ts';

export type Candidate = ListedPerson | User;

/** The parts of a key. A candidate with a null part has no key and matches nothing. */
type KeyFunction = (candidate: Candidate) => (string | null)[];

/** Pairs listed people with users, one key at a time. Callers try the strongest key first. */
export class Matcher {
  readonly usersByPerson = new Map<ListedPerson, User>();
  readonly #unmatchedPeople: Set<ListedPerson>;
  readonly #unmatchedUsers: Set<User>;

  constructor(people: ListedPerson[], users: User[]) {
    this.#unmatchedPeople = new Set(people);
    this.#unmatchedUsers = new Set(users);
  }

  /** Matches wherever exactly one unmatched person and one unmatched user share a key. */
  matchBy(
    getKey: KeyFunction,
    isCompatible: (person: ListedPerson, user: User) => boolean = () => true,
  ): void {
    for (const { people, users } of this.#groupUnmatched(getKey)) {
      const [person] = people;
      const [user] = users;
      if (
        person &&
        user &&
        people.length === 1 &&
        users.length === 1 &&
        isCompatible(person, user)
      ) {
        this.usersByPerson.set(person, user);
        this.#unmatchedPeople.delete(person);
        this.#unmatchedUsers.delete(user);
      }
    }
  }

  /** Lists the unmatched people of each key, with the unmatched users of that key. */
  #groupUnmatched(getKey: KeyFunction): { people: ListedPerson[]; users: User[] }[] {
    const joinKey = (candidate: Candidate): string | null => {
      const parts = getKey(candidate);
      return parts.includes(null) ? null : parts.join('\n');
    };
    const usersByKey = groupBy(this.#unmatchedUsers, joinKey);
    usersByKey.delete(null);
    if (usersByKey.size === 0) {
      return [];
    }
    return [...groupBy(this.#unmatchedPeople, joinKey)].map(([key, people]) => ({
      people,
      users: usersByKey.get(key) ?? [],
    }));
  }

  /** Finds an unmatched person who shares a key with an unmatched user and `mayBeSame`. */
  findAmbiguous(
    getKey: KeyFunction,
    mayBeSame: (person: ListedPerson, user: User) => boolean,
  ): ListedPerson | undefined {
    return this.#groupUnmatched(getKey).flatMap(
      ({ people, users }) =>
        people.find((person) => users.some((user) => mayBeSame(person, user))) ?? [],
    )[0];
  }
}
