import { type ReactNode, Suspense } from 'react';
import { useScreenParams } from '../../shell/navigation.ts';
import { Screen } from '../../shell/screen.tsx';
import { LoadingState } from '../../ui/loading-state.tsx';
import { SectionStrip } from './section-strip.tsx';
import { HEADER_CONTROLS, SECTION_COMPONENTS, SECTION_IDS } from './sections.ts';
import { useAdminTexts } from './texts.ts';

const sectionIds = SECTION_IDS.filter((id) => id in SECTION_COMPONENTS);

export function AdminScreen(): ReactNode {
  const t = useAdminTexts();
  const [{ section }, setParams] = useScreenParams<'Admin'>();
  const selectedId = sectionIds.find((id) => id === section) ?? sectionIds[0];
  const Section = selectedId && SECTION_COMPONENTS[selectedId];

  return (
    <Screen
      title={t('title')}
      width="wide"
      headerRight={Object.entries(HEADER_CONTROLS).map(([name, Control]) => (
        <Control key={name} />
      ))}
    >
      <SectionStrip
        sectionIds={sectionIds}
        selectedId={selectedId}
        onSelect={(id) => setParams({ section: id })}
      />
      <Suspense fallback={<LoadingState />}>{Section && <Section />}</Suspense>
    </Screen>
  );
}
