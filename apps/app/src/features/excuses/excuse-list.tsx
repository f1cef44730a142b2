import { type Excuse, listStudentExcuses } from '@sis/contract/excuses';
import type { Input } from '@sis/contract/route';
import FilePen from 'lucide-react-native/icons/file-pen';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useNavigator } from '../../shell/navigation.ts';
import { QueryView } from '../../sync/query-view.tsx';
import { useQuery } from '../../sync/use-query.ts';
import { ListCard } from '../../ui/card.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { Touchable } from '../../ui/touchable.tsx';
import { formatStudentWithClass, StateBadge, useRangeFormatter } from './labels.tsx';
import { useExcuseTexts } from './texts.ts';

interface ExcuseRowProps {
  excuse: Excuse;
  isStudentShown?: boolean;
}

export function ExcuseRow({ excuse, isStudentShown = false }: ExcuseRowProps): ReactNode {
  const t = useExcuseTexts();
  const { navigate } = useNavigator();
  const range = useRangeFormatter()(excuse);
  return (
    <Touchable style={styles.row} onPress={() => navigate('Excuse', { excuseId: excuse.id })}>
      <Row justify="space-between">
        <Text variant="strong">{isStudentShown ? formatStudentWithClass(excuse) : range}</Text>
        <StateBadge state={excuse.state} />
      </Row>
      <Text variant="caption" color="muted" numberOfLines={2}>
        {isStudentShown ? `${range} · ${excuse.reason}` : excuse.reason}
      </Text>
      {excuse.rejectReason !== null && (
        <Text variant="caption" color="danger" numberOfLines={2}>
          {t('rejectReason')}: {excuse.rejectReason}
        </Text>
      )}
    </Touchable>
  );
}

export function StudentExcuseList(input: Input<typeof listStudentExcuses>): ReactNode {
  const t = useExcuseTexts();
  return (
    <QueryView query={useQuery(listStudentExcuses, input)}>
      {({ excuses }) => (
        <ListCard>
          {excuses.map((excuse) => (
            <ExcuseRow key={excuse.id} excuse={excuse} />
          ))}
          {excuses.length === 0 && <EmptyState icon={FilePen} title={t('noExcuses')} />}
        </ListCard>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({ row: { gap: 4, paddingHorizontal: 14, paddingVertical: 12 } });
