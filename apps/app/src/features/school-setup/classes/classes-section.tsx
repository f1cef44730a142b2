import type { ReactNode } from 'react';
import { ListSection } from '../list-section.tsx';
import { useSetupTexts } from '../texts.ts';
import { ClassList } from './class-list.tsx';
import { GroupList } from './group-list.tsx';

export function ClassesSection(): ReactNode {
  const t = useSetupTexts();
  return (
    <ListSection
      lists={[
        { value: 'classes', label: t('classes'), List: ClassList },
        { value: 'groups', label: t('groups'), List: GroupList },
      ]}
    />
  );
}
