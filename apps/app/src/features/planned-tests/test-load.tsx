import { getTestLoad, type TestLoad } from '@sis/contract/planned-tests';
import type { Input } from '@sis/contract/route';
import type { IsoDate } from '@sis/rules/dates';
import type { ReactNode } from 'react';
import { useFormatters } from '../../i18n/format.ts';
import { QueryView } from '../../sync/query-view.tsx';
import { useQuery } from '../../sync/use-query.ts';
import { Banner } from '../../ui/banner.tsx';
import { ListCard, Section } from '../../ui/card.tsx';
import { Row, Stack } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { defineStyles, RADIUS } from '../../ui/theme.ts';
import { TestRow } from './test-list.tsx';
import { usePlannedTestTexts } from './texts.ts';

function WeekLoad({ load, selectedDate }: { load: TestLoad; selectedDate: IsoDate }): ReactNode {
  const t = usePlannedTestTexts();
  const styles = useStyles();
  const { formatDate } = useFormatters();
  const dayCount = load.days.find(({ date }) => date === selectedDate)?.count ?? 0;
  return (
    <>
      <Banner
        tone={dayCount > 0 ? 'warning' : 'success'}
        title={t(dayCount > 0 ? 'busyDay' : 'freeDay')}
        message={t('loadCounts', { dayCount, weekCount: load.weekCount })}
      />
      <ListCard>
        <Row gap={4} style={styles.week}>
          {load.days.map(({ date, count }) => (
            <Stack
              key={date}
              accessible
              flex={1}
              gap={0}
              align="center"
              style={[styles.day, date === selectedDate && styles.selectedDay]}
            >
              <Text variant="caption" color="muted">
                {formatDate(date, 'shortWeekday')}
              </Text>
              <Text variant="figure" color={count > 0 ? 'default' : 'muted'}>
                {count}
              </Text>
            </Stack>
          ))}
        </Row>
        {load.tests.map((test) => (
          <TestRow key={test.id} test={test} isLink={false} />
        ))}
      </ListCard>
    </>
  );
}

export function TestLoadSection(input: Input<typeof getTestLoad>): ReactNode {
  const t = usePlannedTestTexts();
  const query = useQuery(getTestLoad, input);
  return (
    <Section title={t('load')}>
      <QueryView query={query}>
        {(load) => <WeekLoad load={load} selectedDate={input.date} />}
      </QueryView>
    </Section>
  );
}

const useStyles = defineStyles(({ tones }) => ({
  week: { padding: 8 },
  day: { paddingVertical: 8, borderRadius: RADIUS.small },
  selectedDay: { backgroundColor: tones.primary.background },
}));
