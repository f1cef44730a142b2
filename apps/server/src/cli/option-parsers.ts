import { createTextField, emailField } from '@sis/contract/fields';
import { type IsoDate, isIsoDate } from '@sis/rules/dates';
import { InvalidArgumentError } from 'commander';

const MAX_NAME_LENGTH = 200;

const nameField = createTextField(MAX_NAME_LENGTH).required();

export function parseDateOption(value: string): IsoDate {
  if (!isIsoDate(value)) {
    throw new InvalidArgumentError('Expected a date as YYYY-MM-DD.');
  }
  return value;
}

export function parseEmailOption(value: string): string {
  if (!emailField.isValidSync(value)) {
    throw new InvalidArgumentError('Expected an e-mail address.');
  }
  return emailField.cast(value);
}

export function parseNameOption(value: string): string {
  if (!nameField.isValidSync(value)) {
    throw new InvalidArgumentError(`Expected 1 to ${MAX_NAME_LENGTH} characters.`);
  }
  return nameField.cast(value);
}

/** Like commander's `choices`, but in any letter case. */
export function createChoiceParser<Choice extends string>(
  choices: readonly Choice[],
): (value: string) => Choice {
  return (value) => {
    const choice = choices.find((candidate) => candidate.toLowerCase() === value.toLowerCase());
    if (choice === undefined) {
      throw new InvalidArgumentError(`Expected one of: ${choices.join(', ')}.`);
    }
    return choice;
  };
}

/** Collects the values of a repeatable option. */
export function collectValues(value: string, previousValues: string[] = []): string[] {
  return [...previousValues, value];
}
