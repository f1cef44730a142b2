import type { Excuse } from '@sis/contract/excuses';
import { getLocalTime } from '@sis/rules/local-time';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactNode } from 'react';
import { formatTime, useFormatters } from '../../i18n/format.ts';
import { useSchoolTimeZone } from '../../shell/school-time.ts';
import { Icon } from '../../ui/icon.tsx';
import { Row, Stack } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { FileRow } from '../files/file-row.tsx';
import { ClosedSemesterNotice } from './labels.tsx';
import { useExcuseTexts } from './texts.ts';

interface EventLineProps {
  label: string;
  instant: string;
  authorName: string | null;
}

function EventLine({ label, instant, authorName }: EventLineProps): ReactNode {
  const { formatDate } = useFormatters();
  const { date, time } = getLocalTime(new Date(instant), useSchoolTimeZone());
  return (
    <Text variant="caption" color="muted">
      {label} {formatDate(date, 'dayMonth')} {formatTime(time)}
      {authorName !== null && ` · ${authorName}`}
    </Text>
  );
}

/** The reason, who submitted and decided the excuse, and the doctor's note. */
export function ExcuseSummary({ excuse }: { excuse: Excuse }): ReactNode {
  const t = useExcuseTexts();
  const { state, decidedAt, isPaper, file } = excuse;
  const hasSeparateDecision = !isPaper || state === 'rejected';
  return (
    <>
      <Stack gap={4}>
        <Text selectable>{excuse.reason}</Text>
        <EventLine
          label={t(isPaper ? 'recordedFromPaper' : 'submitted')}
          instant={excuse.submittedAt}
          authorName={excuse.submitterName ?? t('otherParent')}
        />
        {decidedAt !== null && hasSeparateDecision && (
          <EventLine label={t(state)} instant={decidedAt} authorName={excuse.deciderName} />
        )}
      </Stack>
      {file && <FileRow file={file} />}
      {!file && excuse.hasDoctorNote && (
        <Row>
          <Icon icon={Stethoscope} color="primary" size={18} />
          <Text variant="label" color="primary">
            {t('paperDoctorNote')}
          </Text>
        </Row>
      )}
      <ClosedSemesterNotice fromDate={excuse.fromDate} toDate={excuse.toDate} />
    </>
  );
}
