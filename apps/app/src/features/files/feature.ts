import { useEffect } from 'react';
import { usePlatform } from '../../platform/platform.ts';
import { useSession } from '../../session/session-context.ts';
import type { AppFeature } from '../../shell/feature.ts';

function LocalCopyCleanup(): null {
  const session = useSession();
  const { files } = usePlatform();
  useEffect(() => session.addCleanup(() => files.deleteLocalCopies()), [files, session]);
  return null;
}

export const filesFeature: AppFeature = { screens: [], ProfileEffects: LocalCopyCleanup };
