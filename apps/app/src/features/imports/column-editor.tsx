import {
  FIELDS,
  LISTED_ROLES,
  PARENT_FIELDS,
  type SheetCorrection,
  type SheetDescription,
} from '@sis/contract/imports';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Divider, Section } from '../../ui/card.tsx';
import { Row } from '../../ui/layout.tsx';
import type { Option } from '../../ui/option-sheet.tsx';
import { SelectField } from '../../ui/select.tsx';
import { useFieldTexts, useImportTexts } from './texts.ts';

type ColumnTarget = Omit<SheetCorrection['columns'][number], 'number'>;

const USUAL_PARENTS = ['mother', 'father', 'parent1', 'parent2'];
const OWN_FIELDS = FIELDS.filter((field) => field !== 'isLegalGuardian');

function getTargetKey({ field, parent }: ColumnTarget): string {
  return JSON.stringify([parent, field]);
}

function listTargets({ columns }: SheetDescription): ColumnTarget[] {
  const parents = new Set([...USUAL_PARENTS, ...columns.flatMap(({ parent }) => parent ?? [])]);
  return [
    { field: null, parent: null },
    ...OWN_FIELDS.map((field) => ({ field, parent: null })),
    ...[...parents].flatMap((parent) => PARENT_FIELDS.map((field) => ({ field, parent }))),
  ];
}

function useTargetOptions(targets: ColumnTarget[]): Option<string>[] {
  const t = useFieldTexts();
  const getParentLabel = (parent: string): string =>
    parent === 'mother' || parent === 'father'
      ? t(parent)
      : t('guardian', { number: parent.replace('parent', '') });
  return targets.map((target) => {
    const fieldLabel = t(target.field ?? 'unused');
    return {
      value: getTargetKey(target),
      label: target.parent ? `${getParentLabel(target.parent)}: ${fieldLabel}` : fieldLabel,
    };
  });
}

interface SheetFieldsProps {
  sheet: SheetDescription;
  correction: SheetCorrection;
  onChange: (correction: SheetCorrection) => void;
}

function SheetFields({ sheet, correction, onChange }: SheetFieldsProps): ReactNode {
  const t = useImportTexts();
  const targets = listTargets(sheet);
  const targetOptions = useTargetOptions(targets);
  const headerRow = correction.headerRow ?? sheet.headerRow;
  // Until the preview of a new header row arrives, `sheet` has the columns of the old one.
  const columns = headerRow === sheet.headerRow ? sheet.columns : [];

  function setTarget(number: number, targetKey: string): void {
    const otherColumns = correction.columns.filter((column) => column.number !== number);
    const changedColumns = targets
      .filter((target) => getTargetKey(target) === targetKey)
      .map((target) => ({ ...target, number }));
    onChange({ ...correction, columns: [...otherColumns, ...changedColumns] });
  }

  return (
    <>
      <Row wrap gap={12} align="flex-start">
        <View style={styles.field}>
          <SelectField
            label={t('headerRow')}
            options={sheet.firstRows.map(({ number, text }) => ({
              value: number,
              label: t('row', { row: number }),
              hint: text,
            }))}
            value={headerRow}
            onChange={(number) =>
              onChange({
                ...correction,
                headerRow: number,
                columns: number === headerRow ? correction.columns : [],
              })
            }
          />
        </View>
        <View style={styles.field}>
          <SelectField
            label={t('listedRole')}
            options={LISTED_ROLES.map((role) => ({ value: role, label: t(role) }))}
            value={correction.role ?? sheet.role}
            onChange={(role) => onChange({ ...correction, role })}
          />
        </View>
      </Row>
      {columns.length > 0 && <Divider />}
      <Row wrap gap={12} align="flex-start">
        {columns.map((column) => (
          <View key={column.number} style={styles.field}>
            <SelectField
              label={
                column.heading
                  ? `${column.number}. ${column.heading}`
                  : t('column', { number: column.number })
              }
              hint={column.samples.join(' · ')}
              options={targetOptions}
              value={getTargetKey(
                correction.columns.find(({ number }) => number === column.number) ?? column,
              )}
              onChange={(targetKey) => setTarget(column.number, targetKey)}
            />
          </View>
        ))}
      </Row>
    </>
  );
}

interface ColumnEditorProps {
  sheets: SheetDescription[];
  corrections: SheetCorrection[];
  onChange: (corrections: SheetCorrection[]) => void;
  /** Shown until the user chooses or corrects a sheet. */
  refusedSheetName: string | undefined;
}

/** Shows how each sheet is read, and lets the user correct it. */
export function ColumnEditor({
  sheets,
  corrections,
  onChange,
  refusedSheetName,
}: ColumnEditorProps): ReactNode {
  const t = useImportTexts();
  const [selectedName, setSelectedName] = useState<string>();
  const sheet = sheets.find(({ name }) => name === (selectedName ?? refusedSheetName)) ?? sheets[0];
  if (!sheet) {
    return null;
  }

  function saveCorrection(correction: SheetCorrection): void {
    setSelectedName(correction.sheet);
    onChange([...corrections.filter((other) => other.sheet !== correction.sheet), correction]);
  }

  return (
    <Section title={t('columns')}>
      <Card>
        {sheets.length > 1 && (
          <SelectField
            label={t('sheet')}
            options={sheets.map(({ name }) => ({ value: name, label: name }))}
            value={sheet.name}
            onChange={setSelectedName}
          />
        )}
        <SheetFields
          sheet={sheet}
          correction={
            corrections.find((correction) => correction.sheet === sheet.name) ?? {
              sheet: sheet.name,
              columns: [],
            }
          }
          onChange={saveCorrection}
        />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ field: { flexGrow: 1, flexShrink: 1, flexBasis: 200 } });
