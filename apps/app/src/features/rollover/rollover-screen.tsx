import { previewRollover } from '@sis/contract/rollover';
import { getSchoolStructure } from '@sis/contract/school-structure';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactNode } from 'react';
import { useNavigator, useScreenParams } from '../../shell/navigation.ts';
import { Screen } from '../../shell/screen.tsx';
import { QueryView } from '../../sync/query-view.tsx';
import { useQuery } from '../../sync/use-query.ts';
import { Button } from '../../ui/button.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { RolloverForm } from './rollover-form.tsx';
import { useRolloverTexts } from './texts.ts';

export function RolloverScreen(): ReactNode {
  const t = useRolloverTexts();
  const { navigate } = useNavigator();
  const [{ schoolYearId }] = useScreenParams<'Rollover'>();
  const previewQuery = useQuery(previewRollover, { schoolYearId });
  const structureQuery = useQuery(getSchoolStructure, { schoolYearId });
  const preview = previewQuery.data;

  if (!preview || !structureQuery.data) {
    return (
      <Screen title={t('title')}>
        <QueryView<unknown> query={preview ? structureQuery : previewQuery}>{() => null}</QueryView>
      </Screen>
    );
  }
  const { id: nextYearId, name } = preview.nextYear;
  if (nextYearId === null || preview.classes.length > 0) {
    return <RolloverForm preview={preview} structure={structureQuery.data} />;
  }
  return (
    <Screen title={t('title')}>
      <EmptyState
        icon={CalendarCheck}
        tone="success"
        title={t('doneTitle', { name })}
        message={t('doneMessage')}
        action={
          <Button
            label={t('continueSetup')}
            onPress={() => navigate('Admin', { section: 'setup', schoolYearId: nextYearId })}
          />
        }
      />
    </Screen>
  );
}
