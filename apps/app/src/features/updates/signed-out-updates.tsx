import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BackgroundUpdateCheck } from './background-update-check.ts';
import { UpdateBanner } from './update-banner.tsx';

export function SignedOutUpdates(): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <>
      <BackgroundUpdateCheck />
      <UpdateBanner style={{ margin: 12, marginBottom: insets.bottom + 12 }} />
    </>
  );
}
