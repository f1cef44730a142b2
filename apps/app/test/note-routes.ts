import { queuedCommandOutput } from '@sis/contract/commands';
import { createListField, object, stringField } from '@sis/contract/fields';
import { defineRoute, HEADERS, ROLES } from '@sis/contract/route';
import { FakeServer } from './fake-server.ts';

// A minimal feature, for the tests of the sync layer.

export const listNotes = defineRoute({
  summary: 'List notes',
  method: 'GET',
  path: '/notes',
  access: ROLES,
  topics: ['grades'],
  input: object({}),
  output: object({ notes: createListField(stringField) }),
});

export const addNote = defineRoute({
  summary: 'Add a note',
  method: 'POST',
  path: '/notes',
  access: ROLES,
  topics: ['grades'],
  isCommand: true,
  input: object({ text: stringField }),
  output: queuedCommandOutput,
});

/** Like the real server, it applies each command id once. */
export function createNoteServer(notes: string[] = []): FakeServer {
  const server = new FakeServer();
  const commandIds = new Set();
  server.handleRoute(listNotes, () => ({ notes }));
  server.handleRoute(addNote, ({ text }, headers) => {
    if (!commandIds.has(headers.get(HEADERS.commandId))) {
      commandIds.add(headers.get(HEADERS.commandId));
      notes.push(text);
    }
    return { conflicts: [] };
  });
  return server;
}
