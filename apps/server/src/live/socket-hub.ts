import { UNAUTHENTICATED_CLOSE_CODE } from '@sis/contract/live';
import type WebSocket from 'ws';
import type { AccessClaims } from '../http/access-token.ts';
import type { Services } from '../services.ts';
import { listLiveProfiles } from '../system/live/socket-access.ts';
import type { EventEnvelope, EventSource } from './event-source.ts';
import { RecentTopics } from './recent-topics.ts';

/** The client reconnects and fetches what it missed. */
export const TRY_AGAIN_CLOSE_CODE = 1013;

const MAX_BUFFERED_BYTES = 2 ** 20;

export interface Subscriber extends AccessClaims {
  socket: WebSocket;
  schoolId: string;
  userId: string;
}

interface SchoolSubscribers {
  subscribers: Set<Subscriber>;
  /** The school's events and access checks run one after another, which keeps commit order. */
  queueTail: Promise<void>;
}

/** The authenticated sockets of this process. */
export class SocketHub {
  readonly recentTopics = new RecentTopics();
  readonly #services: Services;
  readonly #sourcesByName: Map<string, EventSource<unknown>>;
  readonly #logError: (error: unknown) => void;
  readonly #schools = new Map<string, SchoolSubscribers>();

  constructor(
    services: Services,
    sources: EventSource<unknown>[],
    logError: (error: unknown) => void,
  ) {
    this.#services = services;
    this.#sourcesByName = new Map(sources.map((source) => [source.name, source]));
    this.#logError = logError;
  }

  addSubscriber(subscriber: Subscriber): void {
    const school = this.#schools.get(subscriber.schoolId) ?? {
      subscribers: new Set(),
      queueTail: Promise.resolve(),
    };
    this.#schools.set(subscriber.schoolId, school);
    school.subscribers.add(subscriber);
    subscriber.socket.once('close', () => school.subscribers.delete(subscriber));
  }

  deliverEvent({ sourceName, schoolId, payload }: EventEnvelope): void {
    const school = this.#schools.get(schoolId);
    const source = this.#sourcesByName.get(sourceName);
    this.recentTopics.recordChange(schoolId, source?.listTopics(payload) ?? []);
    if (!source || !school?.subscribers.size) {
      return;
    }
    this.#enqueueTask(school, async () => {
      const delivery = await source.resolveDelivery(payload, { ...this.#services, schoolId });
      const recipientIds = new Set(delivery?.userIds);
      const frame = JSON.stringify(delivery?.event);
      for (const { userId, socket } of school.subscribers) {
        if (recipientIds.has(userId)) {
          sendFrame(socket, frame);
        }
      }
    });
  }

  /** Closes the sockets, of `accountId` or of everyone, whose session or profile has ended. */
  closeRevokedSockets(accountId?: string): void {
    for (const school of this.#schools.values()) {
      const subscribers = [...school.subscribers].filter(
        (subscriber) => accountId === undefined || subscriber.accountId === accountId,
      );
      if (subscribers.length > 0) {
        this.#enqueueTask(school, () => this.#checkAccess(subscribers));
      }
    }
  }

  async #checkAccess(subscribers: Subscriber[]): Promise<void> {
    const { db, clock } = this.#services;
    const profiles = await listLiveProfiles(
      db,
      subscribers.map(({ sessionId }) => sessionId),
      clock(),
    );
    const liveKeys = new Set(profiles.map(({ sessionId, userId }) => sessionId + userId));
    for (const { sessionId, userId, socket } of subscribers) {
      if (!liveKeys.has(sessionId + userId)) {
        socket.close(UNAUTHENTICATED_CLOSE_CODE);
      }
    }
  }

  #enqueueTask(school: SchoolSubscribers, task: () => Promise<void>): void {
    school.queueTail = school.queueTail.then(task).catch((error: unknown) => {
      this.#logError(error);
      school.subscribers.forEach(({ socket }) => socket.close(TRY_AGAIN_CLOSE_CODE));
    });
  }
}

function sendFrame(socket: WebSocket, frame: string): void {
  if (socket.bufferedAmount > MAX_BUFFERED_BYTES) {
    socket.terminate();
  } else {
    socket.send(frame);
  }
}
