import { FlashList } from '@shopify/flash-list';
import { type Conversation, listContacts } from '@sis/contract/messages';
import {
  type AnnouncementRecipient,
  listAnnouncementRecipients,
} from '@sis/contract/messages-announcements';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { type ReactNode, useState } from 'react';
import { QueryView } from '../../../sync/query-view.tsx';
import { useQuery } from '../../../sync/use-query.ts';
import { Badge } from '../../../ui/badge.tsx';
import { Divider } from '../../../ui/card.tsx';
import { Stack } from '../../../ui/layout.tsx';
import { ListRow } from '../../../ui/list-row.tsx';
import { SegmentedControl } from '../../../ui/segmented-control.tsx';
import { SearchField } from '../../../ui/text-field.tsx';
import { NoMatches } from '../no-matches.tsx';
import { Panel } from '../panel.tsx';
import { matchesContact, useDescribePerson } from '../people.ts';
import { useMessageTexts } from '../texts.ts';

const FILTERS = {
  everyone: () => true,
  notRead: ({ hasRead }) => !hasRead,
  unconfirmed: ({ confirmedAt }) => confirmedAt === null,
} satisfies Record<string, (recipient: AnnouncementRecipient) => boolean>;
type Filter = keyof typeof FILTERS;

function ReadBadge({ recipient }: { recipient: AnnouncementRecipient }): ReactNode {
  const t = useMessageTexts();
  if (recipient.confirmedAt !== null) {
    return <Badge tone="success" icon={CheckCheck} label={t('confirmed')} />;
  }
  return recipient.hasRead ? (
    <Badge tone="primary" label={t('read')} />
  ) : (
    <Badge label={t('notRead')} />
  );
}

/** Shows the sender who has read and confirmed their announcement. */
export function RecipientList({ conversation }: { conversation: Conversation }): ReactNode {
  const t = useMessageTexts();
  const query = useQuery(listAnnouncementRecipients, { conversationId: conversation.id });
  const describePerson = useDescribePerson(useQuery(listContacts, {}).data?.classes);
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState<Filter>('everyone');
  const filters: Filter[] = conversation.announcement?.requiresConfirmation
    ? ['everyone', 'notRead', 'unconfirmed']
    : ['everyone', 'notRead'];

  return (
    <Stack flex={1} gap={8}>
      <SearchField label={t('searchPeople')} value={search} onChange={setSearch} />
      <SegmentedControl
        label={t('show')}
        options={filters.map((value) => ({ value, label: t(value) }))}
        value={filter}
        onChange={setFilter}
      />
      <QueryView query={query}>
        {({ recipients }) => (
          <Panel>
            <FlashList
              // The rows hold no control that a keyboard could scroll to.
              tabIndex={0}
              data={recipients
                .filter(FILTERS[filter])
                .filter((person) => matchesContact(person, search))}
              keyExtractor={({ id }) => id}
              renderItem={({ item }) => (
                <ListRow
                  title={item.name}
                  subtitle={describePerson(item)}
                  trailing={<ReadBadge recipient={item} />}
                />
              )}
              ItemSeparatorComponent={Divider}
              ListEmptyComponent={NoMatches}
              maintainVisibleContentPosition={{ disabled: true }}
              keyboardShouldPersistTaps="handled"
            />
          </Panel>
        )}
      </QueryView>
    </Stack>
  );
}
