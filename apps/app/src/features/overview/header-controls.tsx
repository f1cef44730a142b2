import { getSetupProgress } from '@sis/contract/school-setup';
import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useState } from 'react';
import { useScreenParams } from '../../shell/navigation.ts';
import { useQuery } from '../../sync/use-query.ts';
import { IconButton } from '../../ui/button.tsx';
import { Icon } from '../../ui/icon.tsx';
import { Text } from '../../ui/text.tsx';
import { defineStyles, RADIUS, TOUCH_TARGET, useIsWideLayout } from '../../ui/theme.ts';
import { Touchable } from '../../ui/touchable.tsx';
import { useSchoolYearId } from '../admin/use-school-year-id.ts';
import { SemesterPill } from './admin-semester.tsx';
import { SearchSheet } from './search-sheet.tsx';
import { useOverviewTexts } from './texts.ts';

const SECTIONS_WITH_SEMESTER = new Set(['overview', 'report-cards', 'exports']);

/** The search and, in the sections that depend on it, the semester. */
export function HeaderControls(): ReactNode {
  const t = useOverviewTexts();
  const styles = useStyles();
  const isWideLayout = useIsWideLayout();
  const [{ section }] = useScreenParams<'Admin'>();
  const progress = useQuery(getSetupProgress, { schoolYearId: useSchoolYearId() });
  const [isSearching, setIsSearching] = useState(false);
  // A running school opens with the overview.
  const hasSemester = section ? SECTIONS_WITH_SEMESTER.has(section) : progress.data?.isRunning;
  const openSearch = (): void => setIsSearching(true);
  return (
    <>
      {isWideLayout ? (
        <Touchable onPress={openSearch} style={styles.search}>
          <Icon icon={Search} color="muted" size={18} />
          <Text color="muted" numberOfLines={1}>
            {t('search')}
          </Text>
        </Touchable>
      ) : (
        <IconButton icon={Search} label={t('search')} onPress={openSearch} />
      )}
      {isWideLayout && hasSemester && <SemesterPill />}
      {isSearching && <SearchSheet onClose={() => setIsSearching(false)} />}
    </>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  search: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: 8,
    minHeight: TOUCH_TARGET,
    paddingLeft: 12,
    paddingRight: 24,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.card,
  },
}));
