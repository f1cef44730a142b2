import { type Directory, getDirectory } from '@sis/contract/directory';
import { matchesSearch } from '@sis/rules/names';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useCommonTexts } from '../../i18n/common-texts.ts';
import { joinParts } from '../../i18n/join-parts.ts';
import { useNavigator, useScreenParams } from '../../shell/navigation.ts';
import { useProfile } from '../../shell/profile-context.ts';
import { Screen, usePullToRefresh } from '../../shell/screen.tsx';
import { SemesterSwitcher, useSemester } from '../../shell/semester-switcher.tsx';
import { QueryView } from '../../sync/query-view.tsx';
import { useQuery } from '../../sync/use-query.ts';
import { Button } from '../../ui/button.tsx';
import { ListCard, Section } from '../../ui/card.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { IconTile } from '../../ui/icon.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { SearchField } from '../../ui/text-field.tsx';
import { EarlyWarningLink } from '../overview/early-warning/early-warning-link.tsx';
import { useReportCardTexts } from '../report-cards/texts.ts';
import { SetupButton } from '../school-setup/setup-button.tsx';
import { useGradeTexts } from './texts.ts';

const MIN_SEARCHABLE_COURSE_COUNT = 12;

export function CourseListScreen(): ReactNode {
  const t = useGradeTexts();
  const reportCardTexts = useReportCardTexts();
  const { navigate } = useNavigator();
  const [{ semesterId }, setParams] = useScreenParams<'Grades'>();
  const semester = useSemester(semesterId);
  const query = useQuery(getDirectory, { schoolYearId: semester.schoolYearId });
  return (
    <Screen
      title={t('grades')}
      isScrollable={false}
      headerRight={
        <Button
          variant="soft"
          label={reportCardTexts('reportCards')}
          onPress={() => navigate('ReportCards', { semesterId: semester.id })}
        />
      }
    >
      <SemesterSwitcher semester={semester} onChange={(id) => setParams({ semesterId: id })} />
      <EarlyWarningLink semester={semester} />
      <QueryView query={query}>
        {(directory) => <CourseList directory={directory} semesterId={semester.id} />}
      </QueryView>
    </Screen>
  );
}

interface CourseSection {
  title: string;
  isOwn: boolean;
  courses: { id: string; name: string; teacherNames: string }[];
}

/** The user's own courses, then the other courses of each class that they may read. */
function useCourseSections({ classes, courses, teachers }: Directory): CourseSection[] {
  const t = useGradeTexts();
  const { user } = useProfile();
  const teacherNames = new Map(
    teachers.map(({ id, givenName, familyName }) => [id, `${givenName} ${familyName}`]),
  );
  const items = courses.map((course) => ({
    ...course,
    name: joinParts(course.subjectName, course.audienceName),
    teacherNames: course.teacherIds.flatMap((id) => teacherNames.get(id) ?? []).join(', '),
    isOwn: course.teacherIds.includes(user.id),
  }));
  const classSections = classes
    .filter(({ classTeacherId }) => user.role === 'admin' || classTeacherId === user.id)
    .map(({ id, name }) => ({
      title: t('classCourses', { name }),
      isOwn: false,
      courses: items.filter(({ isOwn, classIds }) => !isOwn && classIds.includes(id)),
    }));
  return [
    { title: t('ownCourses'), isOwn: true, courses: items.filter(({ isOwn }) => isOwn) },
    ...classSections,
  ];
}

function CourseList({
  directory,
  semesterId,
}: {
  directory: Directory;
  semesterId: string;
}): ReactNode {
  const t = useGradeTexts();
  const common = useCommonTexts();
  const { user } = useProfile();
  const { navigate } = useNavigator();
  const pullToRefresh = usePullToRefresh();
  const [searchText, setSearchText] = useState('');
  const sections = useCourseSections(directory);
  const courseCount = sections.flatMap(({ courses }) => courses).length;
  const matchingSections = sections
    .map((section) => ({
      ...section,
      courses: section.courses.filter(({ name, teacherNames }) =>
        matchesSearch(`${name} ${teacherNames}`, searchText),
      ),
    }))
    .filter(({ courses }) => courses.length > 0);

  if (courseCount === 0) {
    return (
      <EmptyState
        icon={GraduationCap}
        title={t('noCoursesTitle')}
        message={t('noCoursesMessage')}
        action={<SetupButton />}
      />
    );
  }
  return (
    <>
      {(user.role === 'admin' || courseCount >= MIN_SEARCHABLE_COURSE_COUNT) && (
        <SearchField label={t('searchCourses')} value={searchText} onChange={setSearchText} />
      )}
      <FlatList
        {...pullToRefresh}
        data={matchingSections}
        keyExtractor={({ title }) => title}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={<EmptyState icon={Search} tone="neutral" title={common('noResults')} />}
        renderItem={({ item: { title, isOwn, courses } }) => (
          <View style={styles.section}>
            <Section title={title}>
              <ListCard>
                {courses.map(({ id, name, teacherNames }) => (
                  <ListRow
                    key={id}
                    title={name}
                    subtitle={isOwn ? undefined : teacherNames}
                    leading={<IconTile icon={GraduationCap} tone={isOwn ? 'primary' : 'neutral'} />}
                    onPress={() => navigate('Gradebook', { courseId: id, semesterId })}
                  />
                ))}
              </ListCard>
            </Section>
          </View>
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({ section: { paddingBottom: 16 } });
