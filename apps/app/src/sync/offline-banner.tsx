import { useRoute } from '@react-navigation/native';
import { isStaffRole } from '@sis/contract/route';
import { MINUTE_MS } from '@sis/rules/durations';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { type ReactNode, useEffect, useState } from 'react';
import { defineTexts } from '../i18n/define-texts.ts';
import type { RequestFailure } from '../session/http-client.ts';
import { useIsOffline } from '../session/session-context.ts';
import { useProfile } from '../shell/profile-context.ts';
import { Icon } from '../ui/icon.tsx';
import { Row } from '../ui/layout.tsx';
import { Text } from '../ui/text.tsx';
import { defineStyles, RADIUS } from '../ui/theme.ts';
import { getReadSelector, type ReadResult } from './api.ts';
import { useStoreSelector } from './profile-sync.ts';
import type { StoreState } from './store.ts';

const AGE_UPDATE_INTERVAL_MS = 5000;

const useTexts = defineTexts('offline', {
  offline: { cs: 'Bez připojení.', sk: 'Bez pripojenia.', en: 'Offline.' },
  offlineStaff: {
    cs: 'Bez připojení. Zápisy odešleme později.',
    sk: 'Bez pripojenia. Zápisy odošleme neskôr.',
    en: 'Offline. Records will be sent later.',
  },
  serverError: {
    cs: 'Údaje se nepodařilo obnovit.',
    sk: 'Údaje sa nepodarilo obnoviť.',
    en: 'Could not refresh.',
  },
  ageUnderMinute: {
    cs: 'Aktualizováno před chvílí',
    sk: 'Aktualizované pred chvíľou',
    en: 'Updated a moment ago',
  },
  ageMinutes: {
    cs: 'Aktualizováno před {{count}} min',
    sk: 'Aktualizované pred {{count}} min',
    en: 'Updated {{count}} min ago',
  },
  ageHours: {
    cs: 'Aktualizováno před {{count}} h',
    sk: 'Aktualizované pred {{count}} h',
    en: 'Updated {{count}} h ago',
  },
  ageDays: {
    cs: 'Aktualizováno před {{count}} dny',
    sk: 'Aktualizované pred {{count}} dňami',
    en: 'Updated {{count}} days ago',
  },
});

function listScreenResults(state: StoreState, screenKey: string): ReadResult[] {
  return Object.values(state.reads.openReadsById)
    .filter((read) => read.screenKey === screenKey)
    .map(({ call, savedAt }) => {
      const { data, error } = getReadSelector(call)(state);
      return {
        fetchedAt: data ? data.fetchedAt : savedAt,
        failure: (error as RequestFailure | undefined) ?? data?.failure,
      };
    });
}

function selectOldestFetchedAt(state: StoreState, screenKey: string): number | undefined {
  const instants = listScreenResults(state, screenKey).flatMap(({ fetchedAt }) => fetchedAt ?? []);
  return instants.length > 0 ? Math.min(...instants) : undefined;
}

/** True if the screen shows older data because the server answered with an error. */
function selectHasServerError(state: StoreState, screenKey: string): boolean {
  return listScreenResults(state, screenKey).some(
    ({ fetchedAt, failure }) =>
      fetchedAt !== undefined && failure !== undefined && failure.status !== 0,
  );
}

function formatAge(t: ReturnType<typeof useTexts>, ageMs: number): string {
  const minutes = Math.floor(ageMs / MINUTE_MS);
  const hours = Math.floor(minutes / 60);
  const days = Math.floor(hours / 24);
  if (days >= 2) {
    return t('ageDays', { count: days });
  }
  if (hours >= 1) {
    return t('ageHours', { count: hours });
  }
  return minutes >= 1 ? t('ageMinutes', { count: minutes }) : t('ageUnderMinute');
}

/** The age of the oldest data on the screen `screenKey`. */
function DataAge({ screenKey }: { screenKey: string }): ReactNode {
  const t = useTexts();
  const fetchedAt = useStoreSelector((state) => selectOldestFetchedAt(state, screenKey));
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), AGE_UPDATE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  if (fetchedAt === undefined) {
    return null;
  }
  return (
    <Text variant="caption" color="onSolid">
      {formatAge(t, now - fetchedAt)}
    </Text>
  );
}

/** Says that the current screen shows saved data, and how old that is. */
export function OfflineBanner(): ReactNode {
  const t = useTexts();
  const styles = useStyles();
  const screenKey = useRoute().key;
  const isOffline = useIsOffline();
  const hasServerError = useStoreSelector((state) => selectHasServerError(state, screenKey));
  const offlineTextKey = isStaffRole(useProfile().user.role) ? 'offlineStaff' : 'offline';
  if (!isOffline && !hasServerError) {
    return null;
  }
  return (
    <Row role="status" style={styles.banner}>
      <Icon icon={CloudOff} color="onSolid" size={18} />
      <Row flex={1} gap={2} wrap justify="space-between">
        <Text variant="label" color="onSolid">
          {t(isOffline ? offlineTextKey : 'serverError')}
        </Text>
        <DataAge screenKey={screenKey} />
      </Row>
    </Row>
  );
}

const useStyles = defineStyles(({ tones }) => ({
  banner: {
    backgroundColor: tones.neutral.foreground,
    borderRadius: RADIUS.control,
    paddingHorizontal: 12,
    paddingVertical: 8,
  },
}));
