import type { Alert } from '@sis/contract/notifications';

/** Ids only. The push for a message also has `conversationId`. */
export type PushData = Alert['data'] & Record<string, string>;

/** Delivers a push to one device. The operator's PUSH_SENDER_MODULE supplies it. */
export interface PushSender {
  /** `invalidToken` removes `token`. A rejection is retried once. */
  send(token: string, title: string, data: PushData): Promise<'sent' | 'invalidToken'>;
}
