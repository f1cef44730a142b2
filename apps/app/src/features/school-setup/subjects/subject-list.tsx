import type { SchoolStructure } from '@sis/contract/school-structure';
import { matchesSearch } from '@sis/rules/names';
import BookOpen from 'lucide-react-native/icons/book-open';
import ListPlus from 'lucide-react-native/icons/list-plus';
import { type ReactNode, useState } from 'react';
import { joinParts } from '../../../i18n/join-parts.ts';
import { Button } from '../../../ui/button.tsx';
import { DataTable } from '../../../ui/data-table.tsx';
import { EmptyState } from '../../../ui/empty-state.tsx';
import { Row } from '../../../ui/layout.tsx';
import { AddAction } from '../card-action.tsx';
import type { StructureListProps } from '../list-section.tsx';
import { type Subject, SubjectSheet, UsualSubjectsSheet } from './subject-sheets.tsx';
import { useSubjectTexts } from './texts.ts';
import { UsageBadge } from './usage-badge.tsx';

function getClassNames({ classes, courses }: SchoolStructure, subject: Subject): string {
  const audiences = courses
    .filter(({ subjectId }) => subjectId === subject.id)
    .flatMap((course) => course.audiences);
  return classes
    .filter(({ id }) => audiences.some(({ classId }) => classId === id))
    .map(({ name }) => name)
    .join(', ');
}

export function SubjectList({ structure, searchText }: StructureListProps): ReactNode {
  const t = useSubjectTexts();
  const [editor, setEditor] = useState<{ subject?: Subject }>();
  const [isSuggesting, setIsSuggesting] = useState(false);
  const { subjects, suggestedSubjects } = structure;
  const getKindText = ({ isCompulsory }: Subject): string =>
    t(isCompulsory ? 'compulsory' : 'optional');
  const suggestButton = (
    <Button
      variant={subjects.length === 0 ? 'solid' : 'soft'}
      icon={ListPlus}
      label={t('usualSubjects')}
      onPress={() => setIsSuggesting(true)}
    />
  );

  return (
    <>
      <DataTable
        title={t('subjects')}
        action={<AddAction label={t('addSubject')} onPress={() => setEditor({})} />}
        items={subjects.filter(({ name, shortCode }) =>
          matchesSearch(`${name} ${shortCode}`, searchText),
        )}
        getKey={({ id }) => id}
        columns={[
          { title: t('subject'), flex: 2.5, renderCell: ({ name }) => name },
          { title: t('shortCode'), renderCell: ({ shortCode }) => shortCode },
          { title: t('kind'), flex: 1.2, renderCell: getKindText },
          {
            title: t('taughtIn'),
            flex: 4,
            renderCell: (subject) => getClassNames(structure, subject) || '—',
          },
          { title: t('state'), flex: 1.5, renderCell: (subject) => <UsageBadge item={subject} /> },
        ]}
        getPhoneRow={(subject) => ({
          title: subject.name,
          subtitle: joinParts(subject.shortCode, getKindText(subject)),
          trailing: subject.isArchived && <UsageBadge item={subject} />,
        })}
        onItemPress={(subject) => setEditor({ subject })}
        emptyState={
          searchText ? undefined : (
            <EmptyState
              icon={BookOpen}
              title={t('noSubjects')}
              message={t('noSubjectsHint')}
              action={suggestButton}
            />
          )
        }
      />
      {subjects.length > 0 && suggestedSubjects.length > 0 && <Row>{suggestButton}</Row>}
      {editor && <SubjectSheet subject={editor.subject} onClose={() => setEditor(undefined)} />}
      {isSuggesting && (
        <UsualSubjectsSheet structure={structure} onClose={() => setIsSuggesting(false)} />
      )}
    </>
  );
}
