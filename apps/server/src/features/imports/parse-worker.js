// JavaScript, because a worker thread does not inherit the TypeScript loader of its parent.
import { register } from 'tsx/esm/api';

register();

// Each task imports only its own parser, which shortens the first task of a new thread.

export async function parsePeopleFile(task) {
  const parser = await import('./parse-people-file.ts');
  return parser.parsePeopleFile(task);
}

export async function parseTimetableFiles(files) {
  const parser = await import('./parse-timetable-files.ts');
  return parser.parseTimetableFiles(files);
}
