import { endParentLink, linkParent, type ListedPerson, type Person } from '@sis/contract/people';
import { addDays } from '@sis/rules/dates';
import { formatRosterName } from '@sis/rules/names';
import Unlink from 'lucide-react-native/icons/unlink';
import { type ReactNode, useState } from 'react';
import { useFormatters } from '../../i18n/format.ts';
import { joinParts } from '../../i18n/join-parts.ts';
import { useNavigator } from '../../shell/navigation.ts';
import { QueryView } from '../../sync/query-view.tsx';
import { useMutation } from '../../sync/use-mutation.ts';
import { Button, IconButton } from '../../ui/button.tsx';
import { ListCard } from '../../ui/card.tsx';
import { Row, Stack } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { SearchField } from '../../ui/text-field.tsx';
import { useConfirmedAction } from '../../ui/use-confirmed-action.ts';
import { CardActions, CardNote, PersonCard } from './person-card.tsx';
import { NewPersonSheet } from './person-sheets.tsx';
import { usePeopleTexts } from './texts.ts';
import { usePeoplePage } from './use-people-page.ts';

interface RelativePickerProps {
  /** The person whose parent or child is picked. */
  person: Person;
  onSelect: (person: ListedPerson) => void;
  onClose: () => void;
}

function RelativePicker({ person, onSelect, onClose }: RelativePickerProps): ReactNode {
  const t = usePeopleTexts();
  const role = person.role === 'parent' ? 'student' : 'parent';
  const [isCreating, setIsCreating] = useState(false);
  const [searchText, setSearchText] = useState('');
  const { query } = usePeoplePage({ role, query: searchText, scope: 'notRemoved' });
  return (
    <Sheet
      title={t(role === 'parent' ? 'addParent' : 'addChild')}
      onClose={onClose}
      toolbar={<SearchField label={t('search')} value={searchText} onChange={setSearchText} />}
      footer={
        role === 'parent' && <Button label={t('newParent')} onPress={() => setIsCreating(true)} />
      }
    >
      <QueryView query={query}>
        {({ people, totalCount }) => (
          <ListCard>
            {people.map((candidate) => (
              <ListRow
                key={candidate.id}
                title={formatRosterName(candidate)}
                subtitle={joinParts(...candidate.classNames, candidate.email)}
                onPress={() => onSelect(candidate)}
              />
            ))}
            {totalCount === 0 && <CardNote text={t('noMatches')} />}
            {totalCount > people.length && <CardNote text={t('moreMatches')} />}
          </ListCard>
        )}
      </QueryView>
      {isCreating && (
        <NewPersonSheet
          childId={person.id}
          onCreated={onClose}
          onClose={() => setIsCreating(false)}
        />
      )}
    </Sheet>
  );
}

type NamedUser = Pick<Person, 'id' | 'displayName'>;

/** A student's parents, or a parent's children. */
export function RelativesCard({ person }: { person: Person }): ReactNode {
  const t = usePeopleTexts();
  const { formatDate } = useFormatters();
  const { navigate } = useNavigator();
  const runConfirmedAction = useConfirmedAction();
  const mutations = { link: useMutation(linkParent), endLink: useMutation(endParentLink) };
  const [isPicking, setIsPicking] = useState(false);
  const isParent = person.role === 'parent';

  function changeLink(action: 'link' | 'endLink', relative: NamedUser): Promise<void> {
    const [parent, student] = isParent ? [person, relative] : [relative, person];
    return runConfirmedAction({
      label: t(action),
      message: t(`${action}Message`, {
        parentName: parent.displayName,
        studentName: student.displayName,
      }),
      isDestructive: action === 'endLink',
      run: () => {
        setIsPicking(false);
        return mutations[action].mutate({ parentId: parent.id, studentId: student.id });
      },
    });
  }

  return (
    <>
      <PersonCard title={t(isParent ? 'children' : 'parents')}>
        {person.relatives.map(({ id, userId, displayName, email, validTo }) => (
          <Row key={id} gap={0}>
            <Stack flex={1}>
              <ListRow
                title={displayName}
                subtitle={
                  validTo
                    ? t('linkEnded', { date: formatDate(addDays(validTo, 1)) })
                    : (email ?? undefined)
                }
                onPress={() => navigate('Person', { userId })}
              />
            </Stack>
            {validTo === null && (
              <IconButton
                icon={Unlink}
                tone="danger"
                label={`${t('endLink')}: ${displayName}`}
                style={{ marginRight: 8 }}
                onPress={() => changeLink('endLink', { id: userId, displayName })}
              />
            )}
          </Row>
        ))}
        {person.relatives.length === 0 && <CardNote text={t('noRelatives')} />}
        {!person.isRemoved && (
          <CardActions>
            <Button
              variant="soft"
              label={t(isParent ? 'addChild' : 'addParent')}
              onPress={() => setIsPicking(true)}
            />
          </CardActions>
        )}
      </PersonCard>
      {isPicking && (
        <RelativePicker
          person={person}
          onSelect={({ id, givenName, familyName }) =>
            void changeLink('link', { id, displayName: `${givenName} ${familyName}` })
          }
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
