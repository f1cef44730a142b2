import { expect, test } from 'vitest';
import { countOutcomes } from '../../../test/test-sign-in.ts';
import { hashNewPassword } from './new-password.ts';
import { runPasswordTask, verifyPassword } from './passwords.ts';

const PERSONAL_TEXTS = ['lucie.horakova@example.org', 'Lucie Horáková', 'ZŠ Lipová'];

test.each([
  'password',
  'Password1',
  'P@ssw0rd',
  '12345678',
  '87654321',
  'aaaaaaaa',
  'qwertzuiop',
  'Heslo123',
  'škola2027',
  'Horakova1',
  'lucie.horakova@example.org',
])('"%s" is too easy to guess', async (password) => {
  await expect(hashNewPassword(password, PERSONAL_TEXTS)).rejects.toThrow('password_too_common');
});

test.each(['kqzvtmxr', 'modrý vlak jede', 'příliš žluťoučký kůň úpěl ďábelské ódy '.repeat(3)])(
  '"%s" is accepted without digits or capitals',
  async (password) => {
    expect(await verifyPassword(await hashNewPassword(password, PERSONAL_TEXTS), password)).toBe(
      true,
    );
  },
);

test('composed and decomposed accents are the same password', async () => {
  const password = 'řeřicha u potůčku';

  const passwordHash = await hashNewPassword(password.normalize('NFD'), []);

  expect(await verifyPassword(passwordHash, password.normalize('NFC'))).toBe(true);
});

test('a full queue of password tasks refuses further ones', async () => {
  const tasks = Array.from({ length: 710 }, () => runPasswordTask(async () => {}));

  expect(await countOutcomes(tasks)).toEqual({ ok: 703, sign_in_unavailable: 7 });
});
