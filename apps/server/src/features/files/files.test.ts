import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { request } from 'node:http';
import { Readable } from 'node:stream';
import { downloadFile, MAX_FILE_BYTES, UPLOAD_CONTENT_TYPE, uploadFile } from '@sis/contract/files';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { createTestSchool } from '../../../test/test-school.ts';
import { createTestServer } from '../../../test/test-server.ts';
import { cleanUpFilesJob } from './clean-up-files-job.ts';
import { writeStoredFile } from './file-store.ts';

let server;
let school;
let student;
beforeEach(async () => {
  server = await createTestServer();
  school = await createTestSchool(server);
  student = server.actAs(school.eva);
});
afterEach(() => server.close());

async function countFilesOnDisk() {
  const entries = await readdir(server.services.config.dataDirectory, {
    recursive: true,
    withFileTypes: true,
  });
  return entries.filter((entry) => entry.isFile()).length;
}

test('a file of exactly 20 MB comes back with its bytes and its name', async () => {
  const content = randomBytes(MAX_FILE_BYTES);
  const file = await student.upload(uploadFile, { name: 'Řešení č. 1.docx' }, content);
  const response = await student.send(downloadFile, { fileId: file.id });
  expect(response.rawPayload.equals(content)).toBe(true);
  expect(response.headers['content-disposition']).toContain(encodeURIComponent('Řešení č. 1.docx'));
});

test.each([
  ['with its length declared', () => Buffer.alloc(MAX_FILE_BYTES + 1)],
  ['in chunks', () => Readable.from([Buffer.alloc(MAX_FILE_BYTES), Buffer.alloc(1)])],
])('one byte more, sent %s, is refused and leaves nothing', async (_name, createContent) => {
  await expect(student.upload(uploadFile, { name: 'video.mp4' }, createContent())).rejects.toThrow(
    'payload_too_large',
  );
  expect(await countFilesOnDisk()).toBe(0);
  expect(await server.db.selectFrom('file').selectAll().execute()).toEqual([]);
});

test('a stream that breaks leaves no file', async () => {
  async function* readBrokenStream() {
    yield Buffer.from('first half');
    throw new Error('connection reset');
  }
  await expect(writeStoredFile(server.services.config, readBrokenStream())).rejects.toThrow(
    'connection reset',
  );
  expect(await countFilesOnDisk()).toBe(0);
});

test('an upload cut off over a real socket leaves no row and no file', async () => {
  const origin = await server.fastify.listen({ host: '127.0.0.1', port: 0 });
  const upload = request(`${origin}/api/files?name=foto.jpg`, {
    method: 'POST',
    headers: {
      ...(await student.getAuthHeaders()),
      'content-type': UPLOAD_CONTENT_TYPE,
      'content-length': 200_000,
    },
  });
  upload.write(randomBytes(100_000));
  await expect.poll(countFilesOnDisk, { timeout: 10_000 }).toBe(1);

  await once(upload.destroy(), 'error');
  await expect.poll(countFilesOnDisk, { timeout: 10_000 }).toBe(0);
  expect(await server.db.selectFrom('file').selectAll().execute()).toEqual([]);
});

test('a page named like an image is served as a plain download', async () => {
  const file = await student.upload(
    uploadFile,
    { name: 'foto.png' },
    Buffer.from('<script>alert(1)</script>'),
  );
  const { headers } = await student.send(downloadFile, { fileId: file.id });
  expect(headers).toMatchObject({
    'content-type': 'application/octet-stream',
    'content-disposition': expect.stringMatching(/^attachment/),
    'x-content-type-options': 'nosniff',
  });
});

test('an unattached file is downloaded by its owner only', async () => {
  const file = await student.upload(uploadFile, { name: 'úkol.txt' }, Buffer.from('42'));
  expect((await student.send(downloadFile, { fileId: file.id })).statusCode).toBe(200);
  expect((await server.actAs(school.jan).send(downloadFile, { fileId: file.id })).statusCode).toBe(
    404,
  );
});

test('the bytes of an unattached file outlive its row by a week', async () => {
  const file = await student.upload(uploadFile, { name: 'úkol.txt' }, Buffer.from('42'));

  server.setTime('2027-01-20T00:00:00Z');
  await cleanUpFilesJob.run({}, server.services);
  expect((await student.send(downloadFile, { fileId: file.id })).statusCode).toBe(404);
  expect(await countFilesOnDisk()).toBe(1);

  server.setTime('2027-01-28T00:00:00Z');
  await cleanUpFilesJob.run({}, server.services);
  expect(await countFilesOnDisk()).toBe(0);
});
