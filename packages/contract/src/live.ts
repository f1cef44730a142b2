import { idField, type InferType, object, string } from './fields.ts';
import { API_PREFIX, type Topic } from './route.ts';

export const LIVE_PATH = `${API_PREFIX}/live`;

/** The socket's token, session or profile is not valid. */
export const UNAUTHENTICATED_CLOSE_CODE = 4401;

/** The only frame that a client sends, as its first. */
export const authenticationFrameSchema = object({
  accessToken: string().required(),
  profileId: idField,
});
export type AuthenticationFrame = InferType<typeof authenticationFrameSchema>;

/** How far back `recentTopics` of the `ready` event reaches. */
export const RECENT_TOPICS_WINDOW_MS = 5000;

export type LiveEvent =
  /**
   * Every later commit will be announced, so the client now fetches what it missed. `recentTopics`
   * have just changed somewhere in the school. It is null if the server cannot tell.
   */
  | { type: 'ready'; recentTopics: readonly Topic[] | null }
  | { type: 'refetch'; topics: readonly Topic[] }
  | {
      type: 'message.new';
      conversationId: string;
      message: { id: string; senderId: string; body: string; createdAt: string };
    }
  /** A generic title and ids only. The app raises a system notification from it. */
  | { type: 'push'; title: string; data: Record<string, string> };
