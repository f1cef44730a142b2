// JavaScript, because a worker thread does not inherit the TypeScript loader of its parent.
import { readFile } from 'node:fs/promises';
import { register } from 'tsx/esm/api';

register();

// Each task imports only its own parser, which shortens the first task of a new thread.

export async function parsePeopleFile({ path, corrections }) {
  const parser = await import('./parse-people-file.ts');
  return parser.parsePeopleFile({ bytes: await readFile(path), corrections });
}

export async function parseTimetableFiles(paths) {
  const parser = await import('./parse-timetable-files.ts');
  return parser.parseTimetableFiles(await Promise.all(paths.map((path) => readFile(path))));
}
