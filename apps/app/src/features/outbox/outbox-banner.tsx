import { useRoute } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useNavigator } from '../../shell/navigation.ts';
import { selectListedCommands } from '../../sync/outbox-slice.ts';
import { useStoreSelector } from '../../sync/profile-sync.ts';
import { Icon, type IconComponent } from '../../ui/icon.tsx';
import { Stack } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { RADIUS, type Tone, TOUCH_TARGET, useTheme } from '../../ui/theme.ts';
import { Touchable } from '../../ui/touchable.tsx';
import { useOutboxTexts } from './texts.ts';
import { useConflictMessage } from './use-conflict-message.ts';

interface Notice {
  text: string;
  tone: Tone;
  icon: IconComponent;
}

/** Lists what the outbox has to report, the most urgent first. */
function useNotices(): Notice[] {
  const t = useOutboxTexts();
  const describeConflict = useConflictMessage();
  const { pending, refused, conflicted } = useStoreSelector(selectListedCommands);
  const conflicts = conflicted.flatMap((command) => command.conflicts);
  const notices: Notice[] = [];
  if (refused.length > 0) {
    const text = t('refusedCount', { count: refused.length });
    notices.push({ text, tone: 'danger', icon: CircleAlert });
  }
  if (conflicts[0]) {
    const text =
      conflicts.length === 1
        ? describeConflict(conflicts[0])
        : t('conflictCount', { count: conflicts.length });
    notices.push({ text, tone: 'warning', icon: TriangleAlert });
  }
  if (pending.length > 0) {
    const text = t('pendingCount', { count: pending.length });
    notices.push({ text, tone: 'primary', icon: CloudUpload });
  }
  return notices;
}

/** Reports refused, conflicting and unsent work on every screen, and opens the outbox. */
export function OutboxBanner(): ReactNode {
  const { tones } = useTheme();
  const { navigate } = useNavigator();
  const isOutboxScreen = useRoute().name === 'Outbox';
  const notices = useNotices();
  if (!notices[0] || isOutboxScreen) {
    return null;
  }
  const { tone, icon } = notices[0];
  return (
    <Touchable
      onPress={() => navigate('Outbox')}
      style={[styles.banner, { backgroundColor: tones[tone].background }]}
    >
      <Icon icon={icon} color={tone} size={18} />
      <Stack flex={1} gap={0} aria-live="polite">
        {notices.map(({ text }) => (
          <Text key={text} variant="label" color={tone}>
            {text}
          </Text>
        ))}
      </Stack>
      <Icon icon={ChevronRight} color={tone} size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: TOUCH_TARGET,
    borderRadius: RADIUS.control,
    paddingHorizontal: 12,
    paddingVertical: 8,
  },
});
