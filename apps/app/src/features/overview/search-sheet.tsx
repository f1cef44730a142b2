import { getDirectory } from '@sis/contract/directory';
import type { ListedPerson } from '@sis/contract/people';
import { formatRosterName, normalizeSearchText } from '@sis/rules/names';
import Search from 'lucide-react-native/icons/search';
import Users from 'lucide-react-native/icons/users';
import { type ReactNode, useState } from 'react';
import { useCommonTexts, useRoleTexts } from '../../i18n/common-texts.ts';
import { joinParts } from '../../i18n/join-parts.ts';
import { useNavigator } from '../../shell/navigation.ts';
import { QueryView } from '../../sync/query-view.tsx';
import { useQuery } from '../../sync/use-query.ts';
import { Avatar } from '../../ui/avatar.tsx';
import { ListCard } from '../../ui/card.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { IconTile } from '../../ui/icon.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { TextField } from '../../ui/text-field.tsx';
import { Text } from '../../ui/text.tsx';
import { usePeoplePage } from '../people/use-people-page.ts';
import { useAdminSemester } from './admin-semester.tsx';
import { useOverviewTexts } from './texts.ts';

/** "7a" and "7. A" both find 7.A. */
function normalizeClassName(name: string): string {
  return normalizeSearchText(name).replace(/[.\s]/g, '');
}

interface SearchResultsProps {
  searchText: string;
  onClose: () => void;
}

function SearchResults({ searchText, onClose }: SearchResultsProps): ReactNode {
  const t = useOverviewTexts();
  const common = useCommonTexts();
  const roleTexts = useRoleTexts();
  const { navigate } = useNavigator();
  const [{ id: semesterId, schoolYearId }] = useAdminSemester();
  const { query } = usePeoplePage({ query: searchText, scope: 'notRemoved' });
  const directory = useQuery(getDirectory, { schoolYearId });
  const classes = (directory.data?.classes ?? []).filter(({ name }) =>
    normalizeClassName(name).includes(normalizeClassName(searchText)),
  );

  function openClass(classId: string): void {
    onClose();
    navigate('ClassFigures', { classId, semesterId });
  }

  function openPerson({ id, role }: ListedPerson): void {
    onClose();
    if (role === 'student') {
      navigate('StudentRecord', { studentId: id, semesterId });
    } else {
      navigate('Person', { userId: id });
    }
  }

  if (query.data?.totalCount === 0 && classes.length === 0) {
    return <EmptyState icon={Search} tone="neutral" title={common('noResults')} />;
  }
  return (
    <QueryView query={query}>
      {({ people, totalCount }) => (
        <>
          <ListCard>
            {classes.map(({ id, name }) => (
              <ListRow
                key={id}
                title={name}
                subtitle={t('class')}
                leading={<IconTile icon={Users} />}
                onPress={() => openClass(id)}
              />
            ))}
            {people.map((person) => (
              <ListRow
                key={person.id}
                title={formatRosterName(person)}
                subtitle={joinParts(
                  roleTexts(person.role),
                  person.classNames.join(', '),
                  person.isFormer && t('hasLeft'),
                )}
                leading={<Avatar name={`${person.givenName} ${person.familyName}`} />}
                onPress={() => openPerson(person)}
              />
            ))}
          </ListCard>
          {totalCount > people.length && <Text color="muted">{t('moreResults')}</Text>}
        </>
      )}
    </QueryView>
  );
}

export function SearchSheet({ onClose }: { onClose: () => void }): ReactNode {
  const t = useOverviewTexts();
  const [searchText, setSearchText] = useState('');
  return (
    <Sheet
      title={t('search')}
      onClose={onClose}
      toolbar={
        <TextField
          autoFocus
          autoCorrect={false}
          enterKeyHint="search"
          maxLength={100}
          label={t('searchField')}
          value={searchText}
          onChange={setSearchText}
        />
      }
    >
      {searchText.trim() !== '' && <SearchResults searchText={searchText} onClose={onClose} />}
    </Sheet>
  );
}
