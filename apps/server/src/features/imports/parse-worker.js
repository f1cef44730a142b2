// JavaScript, because a worker thread does not inherit the TypeScript loader of its parent.
import { register } from 'tsx/esm/api';

register();

export const { parsePeopleFile, parseTimetableFiles } = await import('./parse-files.ts');
