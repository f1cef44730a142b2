import { getSchoolStructure, type SchoolStructure } from '@sis/contract/school-structure';
import { type ComponentType, type ReactNode, useState } from 'react';
import { useCommonTexts } from '../../i18n/common-texts.ts';
import { useScreenParams } from '../../shell/navigation.ts';
import { QueryView } from '../../sync/query-view.tsx';
import { useQuery } from '../../sync/use-query.ts';
import { Row, Stack } from '../../ui/layout.tsx';
import { SegmentedControl } from '../../ui/segmented-control.tsx';
import { SearchField } from '../../ui/text-field.tsx';
import { useSchoolYearId } from '../admin/use-school-year-id.ts';
import { Columns } from './columns.tsx';
import { SchoolYearPill } from './school-year-pill.tsx';
import { useSetupTexts } from './texts.ts';

export interface StructureListProps {
  structure: SchoolStructure;
  searchText: string;
}

interface StructureList {
  value: string;
  label: string;
  List: ComponentType<StructureListProps>;
}

/** An Admin section that switches between searchable lists of the school's structure. */
export function ListSection({ lists }: { lists: [StructureList, ...StructureList[]] }): ReactNode {
  const t = useSetupTexts();
  const common = useCommonTexts();
  const [params, setParams] = useScreenParams<'Admin'>();
  const query = useQuery(getSchoolStructure, { schoolYearId: useSchoolYearId() });
  const [searchText, setSearchText] = useState('');
  const { value, List } = lists.find((list) => list.value === params.list) ?? lists[0];

  function selectList(list: string): void {
    setSearchText('');
    setParams({ list });
  }

  return (
    <>
      <Columns
        left={
          <SegmentedControl label={t('list')} options={lists} value={value} onChange={selectList} />
        }
        right={
          <Row>
            <Stack flex={1}>
              <SearchField label={common('search')} value={searchText} onChange={setSearchText} />
            </Stack>
            <SchoolYearPill />
          </Row>
        }
      />
      <QueryView query={query}>
        {(structure) => <List structure={structure} searchText={searchText} />}
      </QueryView>
    </>
  );
}
