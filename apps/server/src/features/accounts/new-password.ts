import { createAccountError } from '@sis/contract/accounts';
import { hashPassword, runPasswordTask } from './passwords.ts';

/** Refuses a common `password`, or one made of `personalTexts` such as a name, and hashes any other. */
export function hashNewPassword(password: string, personalTexts: string[]): Promise<string> {
  return runPasswordTask(async () => {
    // Imported on demand, so that only a process that sets a password holds the word lists.
    const { isGuessablePassword } = await import('./password-strength.ts');
    if (isGuessablePassword(password, personalTexts)) {
      throw createAccountError('password_too_common', { field: 'password' });
    }
    return hashPassword(password);
  });
}
