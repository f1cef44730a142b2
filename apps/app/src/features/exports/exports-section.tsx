import { getDirectory } from '@sis/contract/directory';
import {
  downloadClassBook,
  downloadList,
  downloadSchoolArchive,
  LIST_KINDS,
} from '@sis/contract/exports';
import type { Semester } from '@sis/contract/profile';
import Archive from 'lucide-react-native/icons/archive';
import BookOpen from 'lucide-react-native/icons/book-open';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { QueryView } from '../../sync/query-view.tsx';
import { useQuery } from '../../sync/use-query.ts';
import { Banner } from '../../ui/banner.tsx';
import { Card, ListCard } from '../../ui/card.tsx';
import { type IconComponent, IconTile } from '../../ui/icon.tsx';
import { Row, Stack } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { SelectField } from '../../ui/select.tsx';
import { Text } from '../../ui/text.tsx';
import { type Tone, useIsWideLayout } from '../../ui/theme.ts';
import { DownloadButton } from '../files/download-button.tsx';
import { PhoneSemesterSwitcher, useAdminSemester } from '../overview/admin-semester.tsx';
import { useExportTexts } from './texts.ts';

function CardTitle({
  title,
  ...iconProps
}: {
  title: string;
  icon: IconComponent;
  tone?: Tone;
}): ReactNode {
  return (
    <Row gap={12}>
      <IconTile {...iconProps} />
      <Text role="heading" aria-level={2} variant="heading">
        {title}
      </Text>
    </Row>
  );
}

function ClassBookCard({ semester }: { semester: Semester }): ReactNode {
  const t = useExportTexts();
  const query = useQuery(getDirectory, { schoolYearId: semester.schoolYearId });
  const [selectedId, setSelectedId] = useState<string>();
  const classes = query.data?.classes ?? [];
  const classId = (classes.find(({ id }) => id === selectedId) ?? classes[0])?.id;
  return (
    <Card>
      <CardTitle title={t('classBook')} icon={BookOpen} />
      <Text color="muted">{t('classBookHint')}</Text>
      <QueryView query={query}>
        {() =>
          classId ? (
            <>
              <SelectField<string>
                label={t('class')}
                options={classes.map(({ id, name }) => ({ value: id, label: name }))}
                value={classId}
                onChange={setSelectedId}
              />
              <DownloadButton
                label={t('download', { name: 'PDF' })}
                route={downloadClassBook}
                input={{ semesterId: semester.id, classId }}
              />
            </>
          ) : (
            <Text>{t('noClasses')}</Text>
          )
        }
      </QueryView>
    </Card>
  );
}

function ListsCard({ semesterId }: { semesterId: string }): ReactNode {
  const t = useExportTexts();
  return (
    <ListCard>
      <View style={styles.listTitle}>
        <CardTitle title={t('lists')} icon={FileSpreadsheet} tone="success" />
      </View>
      {LIST_KINDS.map((kind) => (
        <ListRow
          key={kind}
          title={t(kind)}
          subtitle={t(`${kind}Hint`)}
          trailing={
            <DownloadButton
              label="XLSX"
              aria-label={t('download', { name: `XLSX: ${t(kind)}` })}
              route={downloadList}
              input={{ semesterId, kind }}
            />
          }
        />
      ))}
    </ListCard>
  );
}

function ArchiveCard(): ReactNode {
  const t = useExportTexts();
  return (
    <Card>
      <CardTitle title={t('archive')} icon={Archive} tone="accent" />
      <Text color="muted">{t('archiveHint')}</Text>
      <Banner tone="warning" message={t('archiveWarning')} />
      <DownloadButton
        label={t('download', { name: 'ZIP' })}
        route={downloadSchoolArchive}
        input={{}}
      />
    </Card>
  );
}

export function ExportsSection(): ReactNode {
  const [semester] = useAdminSemester();
  const classBook = <ClassBookCard semester={semester} />;
  const lists = <ListsCard semesterId={semester.id} />;
  if (!useIsWideLayout()) {
    return (
      <>
        <PhoneSemesterSwitcher />
        {classBook}
        {lists}
        <ArchiveCard />
      </>
    );
  }
  return (
    <Row gap={12} align="flex-start">
      <Stack flex={1}>
        {classBook}
        <ArchiveCard />
      </Stack>
      <Stack flex={1}>{lists}</Stack>
    </Row>
  );
}

const styles = StyleSheet.create({ listTitle: { padding: 16 } });
