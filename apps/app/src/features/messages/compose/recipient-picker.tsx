import { FlashList } from '@shopify/flash-list';
import {
  type Contact,
  type ContactList,
  listContacts,
  MAX_GROUP_SIZE,
} from '@sis/contract/messages';
import { isStaffRole, ROLES, STAFF_ROLES } from '@sis/contract/route';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useMemo, useState } from 'react';
import { useProfile } from '../../../shell/profile-context.ts';
import { QueryView } from '../../../sync/query-view.tsx';
import { useQuery } from '../../../sync/use-query.ts';
import { Button, IconButton } from '../../../ui/button.tsx';
import { ChoiceRow } from '../../../ui/choice-row.tsx';
import { Row, Stack } from '../../../ui/layout.tsx';
import { SegmentedControl } from '../../../ui/segmented-control.tsx';
import { SelectPill } from '../../../ui/select.tsx';
import { SearchField } from '../../../ui/text-field.tsx';
import { Text } from '../../../ui/text.tsx';
import { defineStyles, TOUCH_TARGET } from '../../../ui/theme.ts';
import { NoMatches } from '../no-matches.tsx';
import { Panel } from '../panel.tsx';
import { matchesContact, sortOwnTeachersFirst, useDescribePerson } from '../people.ts';
import { useMessageTexts } from '../texts.ts';

const ALL_CLASSES = '';

const ROLES_BY_FILTER = {
  everyone: ROLES,
  staff: STAFF_ROLES,
  students: ['student'],
  parents: ['parent'],
} as const;
type RoleFilter = keyof typeof ROLES_BY_FILTER;
const ROLE_FILTERS = Object.keys(ROLES_BY_FILTER) as RoleFilter[];

interface SelectionProps {
  selectedIds: string[];
  onChange: (selectedIds: string[]) => void;
}

function SelectionSummary({
  contacts,
  selectedIds,
  onChange,
}: SelectionProps & { contacts: Contact[] }): ReactNode {
  const t = useMessageTexts();
  const styles = useStyles();
  const names = contacts.filter(({ id }) => selectedIds.includes(id)).map(({ name }) => name);
  return (
    <Row style={styles.summary}>
      <Text variant="strong" color="primary">
        {names.length}
      </Text>
      <Text variant="caption" color="primary" numberOfLines={2} style={styles.names}>
        {names.join(', ')}
      </Text>
      <IconButton
        icon={X}
        tone="primary"
        label={t('clearSelection')}
        onPress={() => onChange([])}
      />
    </Row>
  );
}

function ContactBrowser({
  contacts,
  classes,
  selectedIds,
  onChange,
}: SelectionProps & ContactList): ReactNode {
  const t = useMessageTexts();
  const styles = useStyles();
  const describePerson = useDescribePerson(classes);
  const [search, setSearch] = useState('');
  const [roleFilter, setRoleFilter] = useState<RoleFilter>('everyone');
  const [classId, setClassId] = useState(ALL_CLASSES);

  const matches = useMemo(
    () =>
      contacts.filter(
        (contact) =>
          ROLES_BY_FILTER[roleFilter].some((role) => role === contact.role) &&
          (classId === ALL_CLASSES || contact.classIds.includes(classId)) &&
          matchesContact(contact, search),
      ),
    [classId, contacts, roleFilter, search],
  );
  const idsWithMatches = [...new Set([...selectedIds, ...matches.map(({ id }) => id)])];
  const canSelectAll =
    matches.length > 1 &&
    matches.length < contacts.length &&
    idsWithMatches.length < MAX_GROUP_SIZE;

  function setSelected(contactId: string, isSelected: boolean): void {
    onChange(
      isSelected ? [...selectedIds, contactId] : selectedIds.filter((id) => id !== contactId),
    );
  }

  return (
    <Stack flex={1} gap={8}>
      <SearchField label={t('searchPeople')} value={search} onChange={setSearch} />
      <Panel>
        <FlashList
          data={matches}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <ChoiceRow
              label={item.name}
              hint={describePerson(item)}
              value={selectedIds.includes(item.id)}
              onChange={(isSelected) => setSelected(item.id, isSelected)}
            />
          )}
          // The filters scroll away, which leaves room for results above a phone's keyboard.
          ListHeaderComponent={
            <Stack gap={8} style={styles.filters}>
              <SegmentedControl
                label={t('role')}
                options={ROLE_FILTERS.map((value) => ({ value, label: t(value) }))}
                value={roleFilter}
                onChange={setRoleFilter}
              />
              <Row justify="space-between" gap={0} wrap>
                <SelectPill
                  label={t('class')}
                  value={classId}
                  onChange={setClassId}
                  options={[
                    { value: ALL_CLASSES, label: t('allClasses') },
                    ...classes.map(({ id, name }) => ({ value: id, label: name })),
                  ]}
                />
                {canSelectAll && (
                  <Button
                    variant="plain"
                    label={t('selectAll', { total: matches.length })}
                    onPress={() => onChange(idsWithMatches)}
                    style={styles.selectAll}
                  />
                )}
              </Row>
            </Stack>
          }
          ListEmptyComponent={NoMatches}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.list}
        />
        {selectedIds.length > 0 && (
          <SelectionSummary contacts={contacts} selectedIds={selectedIds} onChange={onChange} />
        )}
      </Panel>
    </Stack>
  );
}

export function RecipientPicker({
  excludedIds = [],
  ...selection
}: SelectionProps & { excludedIds?: string[] }): ReactNode {
  const isStaff = isStaffRole(useProfile().user.role);
  return (
    <QueryView query={useQuery(listContacts, {})}>
      {(list) => {
        const contacts = isStaff ? list.contacts : sortOwnTeachersFirst(list);
        return (
          <ContactBrowser
            {...selection}
            classes={list.classes}
            contacts={contacts.filter(({ id }) => !excludedIds.includes(id))}
          />
        );
      }}
    </QueryView>
  );
}

const useStyles = defineStyles(({ tones }) => ({
  list: { paddingHorizontal: 12, paddingBottom: 8 },
  filters: { paddingTop: 12, paddingBottom: 8 },
  selectAll: { minHeight: TOUCH_TARGET, paddingHorizontal: 4 },
  summary: { paddingLeft: 16, backgroundColor: tones.primary.background },
  names: { flex: 1 },
}));
