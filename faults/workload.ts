import { createHash, randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { uploadFile } from '@sis/contract/files';
import { createAssessment } from '@sis/contract/grades';
import { openDirectConversation, sendMessage } from '@sis/contract/messages';
import { createPerson } from '@sis/contract/people';
import { invitePerson } from '@sis/contract/people-invitations';
import { HEADERS } from '@sis/contract/route';
import { createApiClient } from '@sis/server/test/api-client';
import { createAssessmentInput, createNewGrade } from '@sis/server/test/test-grades';
import { createTestSchool } from '@sis/server/test/test-school';
import { Random } from '../dev/sample-schools/random.ts';
import { sendRequest } from './send-request.ts';

const RETRY_DELAY_MS = 100;
const MAX_WRITE_INTERVAL_MS = 300;

/** Each writer makes one write, and returns the line that `listStoredWrites` gives for it. */
async function createWriters(school, call) {
  const conversation = await call(school.parent, openDirectConversation, {
    userId: school.classTeacher.id,
  });
  return {
    async grades(index, random) {
      const value = random.pickItem(['1', '2', '3', '4', '5']);
      const grades = [school.eva, school.jan, school.petr].map((student) =>
        createNewGrade(student, value),
      );
      const title = `Test ${index}`;
      const date = school.firstSemester.startDate;
      await call(
        school.mathTeacher,
        createAssessment,
        createAssessmentInput(school, { title, date, grades }),
      );
      return `${title} ${value.repeat(grades.length)}`;
    },
    async messages(index) {
      const body = `Zpráva ${index}`;
      await call(school.parent, sendMessage, { ...conversation, messageId: randomUUID(), body });
      return body;
    },
    // The server chooses the ids of these rows, so only the command receipts prevent duplicates.
    async invitations(index) {
      const email = `invitee${index}@example.org`;
      const person = await call(school.admin, createPerson, {
        role: 'teacher',
        givenName: 'Radka',
        familyName: 'Pozvaná',
        email,
        shortCode: null,
        birthDate: null,
        sex: null,
      });
      await call(school.admin, invitePerson, person);
      return email;
    },
    async files(index, random) {
      const content = Buffer.alloc(random.nextInteger(1000, 100_000), `file ${index} `);
      const { id } = await call(school.eva, uploadFile, { name: `homework-${index}.txt` }, content);
      return `${id} ${createHash('sha256').update(content).digest('hex')}`;
    },
  };
}

/** Writes steadily to both servers, and retries a failed write as the app's outbox does. */
export async function startWorkload({ storage, settings, origins }, seed) {
  const school = await createTestSchool(storage);
  const services = {
    db: storage.db,
    clock: () => new Date(),
    config: { secretKey: settings.SECRET_KEY },
  };
  const clientsByUser = new Map();
  for (const user of [school.admin, school.mathTeacher, school.parent, school.eva]) {
    clientsByUser.set(user, createApiClient(null, services, user));
    await getAuthHeaders(user);
  }
  const originRandom = new Random(seed);
  const serverErrors = [];
  let isStopping = false;
  let isAborted = false;
  let writerError;

  function getAuthHeaders(user) {
    return clientsByUser.get(user).getAuthHeaders();
  }

  async function call(user, route, input, content) {
    const headers = { ...(await getAuthHeaders(user)), [HEADERS.commandId]: randomUUID() };
    while (!isAborted) {
      const origin = originRandom.pickItem(origins);
      const response = await sendRequest(origin, route, input, { headers, content }).catch(
        () => null,
      );
      if (response?.status === 200) {
        return response.output;
      }
      if (response?.status >= 500) {
        serverErrors.push({ path: route.path, status: response.status });
      } else if (response) {
        throw new Error(`${route.path} was refused: ${JSON.stringify(response)}`);
      }
      await setTimeout(RETRY_DELAY_MS);
    }
    throw new Error('The workload was aborted');
  }

  const writers = Object.entries(await createWriters(school, call));
  const acknowledged = Object.fromEntries(writers.map(([kind]) => [kind, []]));
  const completion = Promise.all(
    writers.map(async ([kind, write]) => {
      const random = new Random(`${seed}:${kind}`);
      while (!isStopping) {
        acknowledged[kind].push(await write(acknowledged[kind].length, random));
        await setTimeout(random.nextInteger(0, MAX_WRITE_INTERVAL_MS));
      }
    }),
  ).catch((error) => {
    writerError = error;
  });

  /** Returns the acknowledged writes by kind. Throws if a write has been refused. */
  function getAcknowledged() {
    if (writerError) {
      throw writerError;
    }
    return structuredClone(acknowledged);
  }

  return {
    school,
    serverErrors,
    getAuthHeaders,
    getAcknowledged,
    /** Lets every write in progress retry until it is acknowledged. */
    async finish() {
      isStopping = true;
      await completion;
      return getAcknowledged();
    },
    async abort() {
      isStopping = true;
      isAborted = true;
      await completion;
    },
  };
}
