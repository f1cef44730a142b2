import { getSetupProgress } from '@sis/contract/school-setup';
import { type ReactNode, useDeferredValue, useMemo } from 'react';
import { useScreenParams } from '../../shell/navigation.ts';
import { Screen } from '../../shell/screen.tsx';
import { useQuery } from '../../sync/use-query.ts';
import { LoadingState } from '../../ui/loading-state.tsx';
import { TabStrip } from '../../ui/tab-strip.tsx';
import { HEADER_CONTROLS, SECTION_COMPONENTS, SECTION_IDS, type SectionId } from './sections.ts';
import { useAdminTexts } from './texts.ts';
import { useSchoolYearId } from './use-school-year-id.ts';

function SectionContent({ sectionId }: { sectionId: SectionId }): ReactNode {
  // The tap is painted first, and the section that it replaces is not rendered again.
  const Section = SECTION_COMPONENTS[useDeferredValue(sectionId)];
  return useMemo(() => Section && <Section />, [Section]);
}

export function AdminScreen(): ReactNode {
  const t = useAdminTexts();
  const [{ section }, setParams] = useScreenParams<'Admin'>();
  const progress = useQuery(getSetupProgress, { schoolYearId: useSchoolYearId() });
  const showsChecklist = section === 'setup' || progress.data?.isRunning === false;
  const sectionIds = SECTION_IDS.filter((id) =>
    id === 'setup' ? showsChecklist : id in SECTION_COMPONENTS,
  );
  // Which section comes first is unknown until `progress` has loaded or failed.
  const defaultId = (progress.data ?? progress.error) && sectionIds[0];
  const selectedId = sectionIds.find((id) => id === section) ?? defaultId;

  return (
    <Screen
      title={t('title')}
      width="wide"
      headerRight={Object.entries(HEADER_CONTROLS).map(([name, Control]) => (
        <Control key={name} />
      ))}
    >
      <TabStrip
        label={t('sections')}
        tabs={sectionIds.map((id) => ({ id, title: t(id) }))}
        selectedId={selectedId}
        onSelect={(id) => setParams({ section: id })}
      />
      {selectedId ? <SectionContent sectionId={selectedId} /> : <LoadingState />}
    </Screen>
  );
}
