import type { MissedShare } from '@sis/contract/attendance';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '../../ui/list-row.tsx';
import { ProgressBar } from '../../ui/progress-bar.tsx';
import { Text } from '../../ui/text.tsx';
import { useAttendanceTexts } from './texts.ts';

interface MissedShareRowProps {
  title: string;
  share: MissedShare;
  onPress?: () => void;
}

export function MissedShareRow({ title, share, onPress }: MissedShareRowProps): ReactNode {
  const t = useAttendanceTexts();
  const { missedHours, recordedHours } = share;
  const percent = Math.round((100 * missedHours) / recordedHours);
  const subtitle = t('missedHours', { missed: missedHours, recorded: recordedHours });
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      trailing={
        <Text
          variant="heading"
          align="right"
          color={missedHours === 0 ? 'muted' : 'default'}
          style={styles.percent}
        >
          {t('percent', { percent })}
        </Text>
      }
      onPress={onPress}
    >
      <View style={styles.bar}>
        <ProgressBar label={subtitle} fraction={missedHours / recordedHours} />
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({ percent: { minWidth: 60 }, bar: { paddingVertical: 4 } });
