import { getLocalTime } from '@sis/rules/local-time';
import type { ReactNode } from 'react';
import { formatTime, useFormatters } from '../../i18n/format.ts';
import { useSchoolTimeZone } from '../../shell/school-time.ts';
import type { Command } from '../../sync/command.ts';
import { ListRow } from '../../ui/list-row.tsx';
import { Text } from '../../ui/text.tsx';
import { useOutboxTexts } from './texts.ts';

interface CommandRowProps {
  command: Command;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function CommandRow({ command, ...rowProps }: CommandRowProps): ReactNode {
  const t = useOutboxTexts();
  const { formatDate } = useFormatters();
  const { date, time } = getLocalTime(new Date(command.madeAt.wallClockMs), useSchoolTimeZone());
  return (
    <ListRow {...rowProps} title={command.summary.title} subtitle={command.summary.details}>
      <Text variant="caption" color="muted">
        {t('madeAt', { date: formatDate(date, 'dayMonth'), time: formatTime(time) })}
      </Text>
    </ListRow>
  );
}
