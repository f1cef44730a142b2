import { listUncoveredDays } from '@sis/contract/cover';
import type { IsoDate } from '@sis/rules/dates';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useFormatters } from '../../i18n/format.ts';
import { useQuery } from '../../sync/use-query.ts';
import { Badge } from '../../ui/badge.tsx';
import { TitledCard } from '../../ui/card.tsx';
import { IconTile } from '../../ui/icon.tsx';
import { Row } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { useCoverTexts } from './texts.ts';
import { useCoverDraft } from './use-cover-draft.ts';

interface UncoveredDaysProps {
  selectedDate: IsoDate;
  onSelect: (date: IsoDate) => void;
}

export function UncoveredDays({ selectedDate, onSelect }: UncoveredDaysProps): ReactNode {
  const t = useCoverTexts();
  const { formatDate } = useFormatters();
  const { value: draft = [] } = useCoverDraft();
  const days = useQuery(listUncoveredDays, {}).data?.days.filter(
    ({ date }) => date !== selectedDate,
  );
  if (!days?.length) {
    return null;
  }
  return (
    <TitledCard title={t('otherDays')}>
      {days.map(({ date, lessonCount }) => (
        <ListRow
          key={date}
          leading={<IconTile icon={TriangleAlert} tone="warning" />}
          title={formatDate(date, 'weekdayDate')}
          subtitle={t('uncoveredCount', { count: lessonCount })}
          onPress={() => onSelect(date)}
        >
          {draft.some(({ lesson }) => lesson.date === date) && (
            <Row>
              <Badge tone="warning" label={t('draft')} />
            </Row>
          )}
        </ListRow>
      ))}
    </TitledCard>
  );
}
