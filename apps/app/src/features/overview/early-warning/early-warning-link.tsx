import type { Semester } from '@sis/contract/profile';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import type { ReactNode } from 'react';
import { useNavigator } from '../../../shell/navigation.ts';
import { useProfile } from '../../../shell/profile-context.ts';
import { ListCard } from '../../../ui/card.tsx';
import { IconTile } from '../../../ui/icon.tsx';
import { ListRow } from '../../../ui/list-row.tsx';
import { useEarlyWarningTexts } from './texts.ts';

export function EarlyWarningRow(params: { semesterId: string; classId?: string }): ReactNode {
  const t = useEarlyWarningTexts();
  const { navigate } = useNavigator();
  return (
    <ListRow
      title={t('title')}
      subtitle={t('linkHint')}
      leading={<IconTile icon={TrendingDown} tone="warning" />}
      onPress={() => navigate('EarlyWarnings', params)}
    />
  );
}

/** Renders nothing for a teacher who leads no class in `semester`. */
export function EarlyWarningLink({ semester }: { semester: Semester }): ReactNode {
  const { user, homeroomClasses } = useProfile();
  const leadsClass = homeroomClasses.some(
    ({ schoolYearId }) => schoolYearId === semester.schoolYearId,
  );
  return (
    (user.role === 'admin' || leadsClass) && (
      <ListCard>
        <EarlyWarningRow semesterId={semester.id} />
      </ListCard>
    )
  );
}
