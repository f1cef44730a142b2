import type { CourseAudience, SchoolStructure } from '@sis/contract/school-structure';
import type { ReactNode } from 'react';
import type { FieldProps } from '../../../ui/field.tsx';
import type { Option } from '../../../ui/option-sheet.tsx';
import { MultiSelectField } from '../../../ui/select.tsx';
import { getGroupLabel } from '../labels.ts';
import { useSubjectTexts } from './texts.ts';

interface AudienceOption extends Option<string> {
  audiences: CourseAudience[];
}

/** Lists each class followed by its groups, then the groups of several classes that have students. */
function listAudienceOptions(structure: SchoolStructure): AudienceOption[] {
  function listGroupOptions(ownerId: string | null): AudienceOption[] {
    return structure.groups
      .filter(({ classId }) => classId === ownerId)
      .map((group) => ({
        value: group.id,
        label: getGroupLabel(structure, group),
        audiences: (ownerId ? [ownerId] : group.classIds).map((classId) => ({
          classId,
          groupId: group.id,
        })),
      }));
  }
  return [
    ...structure.classes.flatMap(({ id, name }) => [
      { value: id, label: name, audiences: [{ classId: id, groupId: null }] },
      ...listGroupOptions(id),
    ]),
    ...listGroupOptions(null).filter(({ audiences }) => audiences.length > 0),
  ];
}

interface AudienceFieldProps extends Omit<FieldProps<CourseAudience[]>, 'label'> {
  structure: SchoolStructure;
}

export function AudienceField({
  structure,
  value,
  onChange,
  error,
}: AudienceFieldProps): ReactNode {
  const t = useSubjectTexts();
  const options = listAudienceOptions(structure);
  return (
    <MultiSelectField
      label={t('audiences')}
      hint={t('audiencesHint')}
      error={error}
      options={options}
      value={value.map(({ classId, groupId }) => groupId ?? classId)}
      onChange={(ids) =>
        onChange(
          options
            .filter((option) => ids.includes(option.value))
            .flatMap(({ audiences }) => audiences),
        )
      }
    />
  );
}
