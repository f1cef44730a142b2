import CalendarDays from 'lucide-react-native/icons/calendar-days';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import School from 'lucide-react-native/icons/school';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconTile } from '../../ui/icon.tsx';
import { Row, Stack } from '../../ui/layout.tsx';
import { Text, type TextColor } from '../../ui/text.tsx';
import { useTheme } from '../../ui/theme.ts';
import { useAccountTexts } from './texts.ts';

const HIGHLIGHTS = [
  { textKey: 'timetableHighlight', icon: CalendarDays, tone: 'warning' },
  { textKey: 'gradesHighlight', icon: GraduationCap, tone: 'accent' },
  { textKey: 'attendanceHighlight', icon: UserCheck, tone: 'success' },
  { textKey: 'privacyHighlight', icon: ShieldCheck, tone: 'neutral' },
] as const;

export function BrandMark({ color }: { color?: TextColor }): ReactNode {
  const t = useAccountTexts();
  return (
    <Row gap={12}>
      <IconTile icon={School} size={48} />
      <Stack flex={1} gap={0}>
        <Text variant="heading" color={color}>
          {t('appName')}
        </Text>
        <Text variant="caption" color={color ?? 'muted'}>
          {t('appDescription')}
        </Text>
      </Stack>
    </Row>
  );
}

/** Stands beside the form in the wide layout. */
export function BrandPanel(): ReactNode {
  const t = useAccountTexts();
  const { scheme, tones, colors } = useTheme();
  const backgroundColor = scheme === 'dark' ? colors.card : tones.primary.foreground;
  const color = scheme === 'dark' ? 'default' : 'onSolid';
  return (
    <Stack style={[styles.panel, { backgroundColor }]}>
      <BrandMark color={color} />
      <Stack flex={1} gap={16} justify="center">
        <Text variant="title" color={color} style={styles.headline}>
          {t('headline')}
        </Text>
        {HIGHLIGHTS.map(({ textKey, icon, tone }) => (
          <Row key={textKey} gap={12}>
            <IconTile icon={icon} tone={tone} size={40} />
            <Text variant="strong" color={color}>
              {t(textKey)}
            </Text>
          </Row>
        ))}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  panel: { width: '40%', maxWidth: 620, padding: 48 },
  headline: { fontSize: 36, lineHeight: 44, marginBottom: 16, maxWidth: 360 },
});
