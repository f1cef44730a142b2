import type { CoverTeacher } from '@sis/contract/cover';
import type { Candidate } from '@sis/rules/cover';
import { matchesSearch } from '@sis/rules/names';
import Check from 'lucide-react-native/icons/check';
import { type ReactNode, useState } from 'react';
import { useCommonTexts } from '../../i18n/common-texts.ts';
import { Avatar } from '../../ui/avatar.tsx';
import { Badge } from '../../ui/badge.tsx';
import { Banner } from '../../ui/banner.tsx';
import { ListCard, Section } from '../../ui/card.tsx';
import { Icon } from '../../ui/icon.tsx';
import { Row } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { SearchField } from '../../ui/text-field.tsx';
import { useCoverTexts } from './texts.ts';

const MIN_SEARCHABLE_COUNT = 8;

interface CandidateListProps {
  candidates: Candidate<CoverTeacher>[];
  selectedId?: string;
  onSelect: (teacher: CoverTeacher) => void;
}

export function CandidateList({ candidates, selectedId, onSelect }: CandidateListProps): ReactNode {
  const t = useCoverTexts();
  const common = useCommonTexts();
  const [query, setQuery] = useState('');
  const isSearchable = candidates.length >= MIN_SEARCHABLE_COUNT || query !== '';
  const matches = candidates.filter(({ teacher }) => matchesSearch(teacher.name, query));
  if (candidates.length === 0) {
    return <Banner tone="warning" message={t('noFreeTeachers')} />;
  }
  return (
    <Section title={t('freeTeachers')}>
      {isSearchable && <SearchField label={common('search')} value={query} onChange={setQuery} />}
      <ListCard role="group" aria-label={t('freeTeachers')}>
        {matches.map(({ teacher, teachesSubject, knowsClass, teachesThatDay }) => (
          <ListRow
            key={teacher.id}
            leading={<Avatar name={teacher.name} />}
            title={teacher.name}
            subtitle={t('monthlyCount', { total: teacher.coverCount })}
            isSelected={teacher.id === selectedId}
            trailing={teacher.id === selectedId && <Icon icon={Check} color="primary" />}
            onPress={() => onSelect(teacher)}
          >
            <Row wrap gap={4}>
              {teachesSubject && <Badge tone="success" label={t('teachesSubject')} />}
              {knowsClass && <Badge tone="primary" label={t('knowsClass')} />}
              {!teachesThatDay && <Badge tone="warning" label={t('noLessonsThatDay')} />}
            </Row>
          </ListRow>
        ))}
        {matches.length === 0 && <ListRow title={common('noResults')} />}
      </ListCard>
    </Section>
  );
}
