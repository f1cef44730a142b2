import type { PeopleFilter } from '@sis/contract/people';
import { ROLES } from '@sis/contract/route';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRoleTexts } from '../../i18n/common-texts.ts';
import { useScreenParams } from '../../shell/navigation.ts';
import { Row } from '../../ui/layout.tsx';
import type { Option } from '../../ui/option-sheet.tsx';
import { SelectPill } from '../../ui/select.tsx';
import { SearchField } from '../../ui/text-field.tsx';
import { usePeopleTexts } from './texts.ts';
import { useEnrollableClasses } from './use-enrollable-classes.ts';

const ANY_VALUE = 'any';

interface FilterPillProps {
  paramName: 'peopleRole' | 'peopleClassId' | 'invitationState';
  label: string;
  anyLabel: string;
  options: Option<string>[];
}

/** A filter that is kept in the address. */
export function FilterPill({ paramName, label, anyLabel, options }: FilterPillProps): ReactNode {
  const [params, setParams] = useScreenParams<'Admin'>();
  return (
    <SelectPill
      label={label}
      options={[{ value: ANY_VALUE, label: anyLabel }, ...options]}
      value={options.find(({ value }) => value === params[paramName])?.value ?? ANY_VALUE}
      onChange={(value) => setParams({ [paramName]: value === ANY_VALUE ? undefined : value })}
    />
  );
}

/** The search text names people, so it stays out of the address and the browser's history. */
export function usePeopleFilter(): [PeopleFilter, (query: string) => void] {
  const [{ peopleRole, peopleClassId }] = useScreenParams<'Admin'>();
  const [query, setQuery] = useState('');
  return [
    { role: ROLES.find((role) => role === peopleRole), classId: peopleClassId, query },
    setQuery,
  ];
}

interface PeopleFiltersProps {
  query: string | undefined;
  onQueryChange: (query: string) => void;
  extraRoleOptions?: Option<string>[];
  /** Further filters. */
  children?: ReactNode;
  action: ReactNode;
}

export function PeopleFilters({
  query = '',
  onQueryChange,
  extraRoleOptions = [],
  children,
  action,
}: PeopleFiltersProps): ReactNode {
  const t = usePeopleTexts();
  const roleTexts = useRoleTexts();
  const classOptions = useEnrollableClasses().options;
  const roleOptions = ROLES.map((role) => ({ value: role, label: roleTexts(role) }));
  return (
    <Row wrap>
      <View style={styles.search}>
        <SearchField label={t('search')} value={query} onChange={onQueryChange} />
      </View>
      <FilterPill
        paramName="peopleRole"
        label={t('role')}
        anyLabel={t('allRoles')}
        options={[...roleOptions, ...extraRoleOptions]}
      />
      <FilterPill
        paramName="peopleClassId"
        label={t('class')}
        anyLabel={t('allClasses')}
        options={classOptions}
      />
      {children}
      <View style={styles.action}>{action}</View>
    </Row>
  );
}

// The search takes the spare width of a line that it shares; the action fills a line of its own.
const styles = StyleSheet.create({
  search: { flexGrow: 100, flexBasis: 250 },
  action: { flexGrow: 1 },
});
