import { expect, onTestFinished, test } from 'vitest';
import { getConnectionConfig } from '../../../../dev/databases.ts';
import { openPool } from './pool.ts';

async function readSessionSetting(name, options) {
  const pool = await openPool({ ...getConnectionConfig('postgres'), options });
  onTestFinished(() => pool.end());
  const { rows } = await pool.query('select current_setting($1) as value', [name]);
  return rows[0].value;
}

test('the options of a database URL apply', async () => {
  expect(await readSessionSetting('work_mem', '-c work_mem=7MB')).toBe('7MB');
});

test.each([
  ['timezone', 'UTC'],
  ['search_path', 'public'],
])('the options of a database URL leave %s at %s', async (name, expectedValue) => {
  expect(await readSessionSetting(name, '-c timezone=Europe/Prague')).toBe(expectedValue);
});
