import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ReactNode } from 'react';
import { joinParts } from '../../i18n/join-parts.ts';
import { useNavigator } from '../../shell/navigation.ts';
import { Icon } from '../../ui/icon.tsx';
import { Stack } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { defineStyles, RADIUS } from '../../ui/theme.ts';
import { Touchable } from '../../ui/touchable.tsx';
import { useAgendaTexts } from './texts.ts';

const MAX_DETAIL_COUNT = 3;

interface AgendaCardProps {
  headline?: string;
  /** Most important first. */
  details?: string[];
  isAboutToday?: boolean;
}

function keepCountsWithNouns(text: string): string {
  return text.replace(/(\d) /g, '$1\u00A0');
}

/** The link to the agenda. Without a `headline` it only names the page, at the same height. */
export function AgendaCard({ headline, details = [], isAboutToday }: AgendaCardProps): ReactNode {
  const t = useAgendaTexts();
  const styles = useStyles();
  const { navigate } = useNavigator();
  const detailText = joinParts(...details.slice(0, MAX_DETAIL_COUNT)) || t('summary');
  return (
    <Touchable
      role="link"
      aria-label={joinParts(t('title'), headline, detailText)}
      onPress={() => navigate('Agenda')}
      style={styles.card}
    >
      <Icon icon={isAboutToday ? Sun : Sunrise} color="onSolid" size={26} />
      <Stack flex={1} gap={0}>
        <Text variant="strong" color="onSolid">
          {headline ?? t('title')}
        </Text>
        <Text variant="caption" color="onSolid" numberOfLines={2}>
          {keepCountsWithNouns(detailText)}
        </Text>
      </Stack>
      <Icon icon={ChevronRight} color="onSolid" />
    </Touchable>
  );
}

const useStyles = defineStyles(({ tones }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderRadius: RADIUS.card,
    backgroundColor: tones.primary.foreground,
  },
}));
