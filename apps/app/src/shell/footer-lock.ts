import { createContext, use, useEffect } from 'react';

type UpdateLabels = (update: (labels: string[]) => string[]) => void;

export const FooterLockContext = createContext<UpdateLabels | null>(null);

/** While `label` is not null, a disabled button with that text replaces the screen's footer. */
export function useFooterLock(label: string | null): void {
  const updateLabels = use(FooterLockContext);
  useEffect(() => {
    if (label === null || !updateLabels) {
      return;
    }
    updateLabels((labels) => [...labels, label]);
    return () =>
      updateLabels((labels) => labels.filter((_, index) => index !== labels.indexOf(label)));
  }, [label, updateLabels]);
}
