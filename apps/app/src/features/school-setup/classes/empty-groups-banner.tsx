import type { SchoolStructure } from '@sis/contract/school-structure';
import type { ReactNode } from 'react';
import { useNavigator } from '../../../shell/navigation.ts';
import { Banner } from '../../../ui/banner.tsx';
import { Button } from '../../../ui/button.tsx';
import { listClassGroups } from './class-groups.ts';
import { useClassTexts } from './texts.ts';

export function EmptyGroupsBanner({ structure }: { structure: SchoolStructure }): ReactNode {
  const t = useClassTexts();
  const { navigate } = useNavigator();
  const emptyGroups = structure.groups.filter(({ memberCount }) => memberCount === 0);
  const [firstGroup] = emptyGroups;
  if (!firstGroup) {
    return null;
  }
  const schoolYearId = structure.year.id;
  const firstClass = structure.classes.find(({ id }) =>
    listClassGroups(structure, id).some((group) => emptyGroups.includes(group)),
  );
  return (
    <Banner
      tone="warning"
      title={t('emptyGroups', { count: emptyGroups.length })}
      message={t('emptyGroupsHint')}
      action={
        <Button
          variant="card"
          tone="warning"
          label={t('fill')}
          onPress={() =>
            firstClass
              ? navigate('ClassGroups', { schoolYearId, classId: firstClass.id })
              : navigate('GroupSetup', { schoolYearId, groupId: firstGroup.id })
          }
        />
      }
    />
  );
}
