import { useDraft } from '../../sync/use-draft.ts';
import type { Draft } from '../../ui/form.tsx';
import type { DraftItem } from './plan.ts';

/** One draft spans all days, so that a week's absence is published with one notification. */
export function useCoverDraft(): Draft<DraftItem[]> {
  return useDraft('cover');
}
