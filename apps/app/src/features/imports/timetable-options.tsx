import type { TimetableImportInput, TimetableSource } from '@sis/contract/imports';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { joinParts } from '../../i18n/join-parts.ts';
import { Card, ListCard, Section } from '../../ui/card.tsx';
import { ChoiceRow } from '../../ui/choice-row.tsx';
import { Row } from '../../ui/layout.tsx';
import { SelectField } from '../../ui/select.tsx';
import { Text } from '../../ui/text.tsx';
import { ExpandableRow } from './expandable-row.tsx';
import { useTimetableImportTexts } from './timetable-texts.ts';

const NEW_PERSON = 'new';

interface OptionProps<Value> {
  source: TimetableSource;
  value: Value;
  onChange: (value: Value) => void;
}

/** `value` holds the names of the classes that are left out. */
export function ClassSelection({
  source,
  value: excludedNames,
  onChange,
}: OptionProps<string[]>): ReactNode {
  const t = useTimetableImportTexts();
  return (
    <Section title={t('classes')}>
      <Card>
        <Text variant="caption" color="muted">
          {t('classesHint')}
        </Text>
        <Row wrap gap={4}>
          {source.classes.map(({ name, lessonCount }) => (
            <View key={name} style={{ width: 140 }}>
              <ChoiceRow
                label={name}
                hint={t('lessonCount', { count: lessonCount })}
                value={!excludedNames.includes(name)}
                onChange={(isIncluded) =>
                  onChange(
                    isIncluded
                      ? excludedNames.filter((other) => other !== name)
                      : [...excludedNames, name],
                  )
                }
              />
            </View>
          ))}
        </Row>
      </Card>
    </Section>
  );
}

type SourceTeacher = TimetableSource['teachers'][number];
type TeacherMatchProps = OptionProps<TimetableImportInput['teacherMatches']>;

function TeacherField({
  teacher,
  source: { staff },
  value: matches,
  onChange,
}: TeacherMatchProps & { teacher: SourceTeacher }): ReactNode {
  const t = useTimetableImportTexts();
  const candidates = staff.filter(({ id }) => teacher.candidateIds.includes(id));
  const staffOptions = [...new Set([...candidates, ...staff])].map(
    ({ id, displayName, shortCode, email }) => ({
      value: id,
      label: displayName,
      hint: joinParts(shortCode, email),
    }),
  );
  const match = matches.find(({ reference }) => reference === teacher.label);
  const isUndecided = !match && candidates.length > 0;

  function selectPerson(value: string): void {
    onChange([
      ...matches.filter((other) => other !== match),
      { reference: teacher.label, userId: value === NEW_PERSON ? null : value },
    ]);
  }

  return (
    <SelectField
      label={teacher.label}
      options={[{ value: NEW_PERSON, label: t('newPerson') }, ...staffOptions]}
      value={isUndecided ? null : (match?.userId ?? teacher.userId ?? NEW_PERSON)}
      error={
        isUndecided
          ? t('chooseTeacher', {
              names: candidates.map(({ displayName }) => displayName).join(', '),
            })
          : undefined
      }
      onChange={selectPerson}
    />
  );
}

/** Teachers who need or have a decision come first; the automatic matches can be opened and changed. */
export function TeacherMatching(props: TeacherMatchProps): ReactNode {
  const t = useTimetableImportTexts();
  const { teachers } = props.source;
  const manual = teachers.filter(
    ({ label, candidateIds }) =>
      candidateIds.length > 0 || props.value.some(({ reference }) => reference === label),
  );
  const automatic = teachers.filter((teacher) => !manual.includes(teacher));
  const matched = automatic.filter(({ userId }) => userId !== null);
  const unmatched = automatic.filter(({ userId }) => userId === null);
  const renderTeacher = (teacher: SourceTeacher): ReactNode => (
    <TeacherField key={teacher.label} teacher={teacher} {...props} />
  );
  return (
    <Section title={t('teachers')}>
      {manual.length > 0 && <Card>{manual.map(renderTeacher)}</Card>}
      {automatic.length > 0 && (
        <ListCard>
          {matched.length > 0 && (
            <ExpandableRow
              title={t('matchedTeachers')}
              items={matched}
              renderItem={renderTeacher}
            />
          )}
          {unmatched.length > 0 && (
            <ExpandableRow
              title={t('unmatchedTeachers')}
              tone="success"
              items={unmatched}
              renderItem={renderTeacher}
            />
          )}
        </ListCard>
      )}
    </Section>
  );
}
