import { STAFF_ROLES } from '@sis/contract/route';
import type { AppFeature } from '../../shell/feature.ts';
import { DeliveryToast } from './delivery-toast.ts';
import { OutboxBanner } from './outbox-banner.tsx';
import { OutboxScreen } from './outbox-screen.tsx';

declare module '../../shell/navigation.ts' {
  interface ScreenParams {
    Outbox: undefined;
  }
}

export const outboxFeature: AppFeature = {
  screens: [{ name: 'Outbox', path: 'outbox', access: STAFF_ROLES, component: OutboxScreen }],
  ScreenBanner: OutboxBanner,
  ProfileEffects: DeliveryToast,
};
