import type { ClassFigures } from '@sis/contract/overview';
import type { Semester } from '@sis/contract/profile';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useCommonTexts } from '../../i18n/common-texts.ts';
import { TitledCard } from '../../ui/card.tsx';
import { IconTile } from '../../ui/icon.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Text } from '../../ui/text.tsx';
import { useOverviewTexts } from './texts.ts';
import { useAttentionItems } from './use-attention-items.ts';

interface AttentionCardProps {
  semester: Semester;
  classes: ClassFigures[];
}

export function AttentionCard({ semester, classes }: AttentionCardProps): ReactNode {
  const t = useOverviewTexts();
  const common = useCommonTexts();
  const { items, queries } = useAttentionItems(semester, classes);
  const failedQueries = queries.filter(({ error }) => error);
  const isLoading = queries.some(({ data, error }) => !data && !error);
  const isComplete = queries.every(({ data }) => data);
  return (
    <TitledCard title={t('needsAttention')}>
      {items.map(({ titleKey, count, icon, tone, ...rowProps }) => (
        <ListRow
          key={titleKey}
          title={t(titleKey, { count })}
          leading={<IconTile icon={icon} tone={tone} />}
          {...rowProps}
        />
      ))}
      {isLoading && (
        <Text color="muted" style={styles.line}>
          {common('loading')}
        </Text>
      )}
      {failedQueries.length > 0 && (
        <ListRow
          title={common('loadFailed')}
          subtitle={common('retry')}
          onPress={() => failedQueries.forEach(({ refetch }) => refetch())}
        />
      )}
      {isComplete && items.length === 0 && (
        <ListRow title={t('nothingPending')} leading={<IconTile icon={Check} tone="success" />} />
      )}
    </TitledCard>
  );
}

const styles = StyleSheet.create({ line: { paddingHorizontal: 16, paddingVertical: 12 } });
