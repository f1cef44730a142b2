import type { InvitationState } from '@sis/contract/people';
import type { ReactNode } from 'react';
import { Badge } from '../../ui/badge.tsx';
import type { Tone } from '../../ui/theme.ts';
import { useInvitationTexts } from './invitation-texts.ts';

const TONES: Record<InvitationState, Tone> = {
  none: 'neutral',
  queued: 'primary',
  sent: 'primary',
  mailFailed: 'danger',
  expired: 'warning',
  accepted: 'success',
  noEmail: 'neutral',
};

export function InvitationBadge({ state }: { state: InvitationState }): ReactNode {
  const t = useInvitationTexts();
  return <Badge label={t(state)} tone={TONES[state]} />;
}
