import { matchesSearch } from '@sis/rules/names';
import { type ReactNode, useRef, useState } from 'react';
import { type TextInputInstance, View } from 'react-native';
import { useCommonTexts } from '../i18n/common-texts.ts';
import { defineTexts } from '../i18n/define-texts.ts';
import { Button } from './button.tsx';
import { ChoiceRow } from './choice-row.tsx';
import { Sheet } from './sheet.tsx';
import { SearchField } from './text-field.tsx';
import { Text } from './text.tsx';
import { useIsWideLayout } from './theme.ts';

const MIN_SEARCHABLE_OPTION_COUNT = 12;
const PAGE_SIZE = 80;

const useTexts = defineTexts('optionSheet', {
  showMore: { cs: 'Zobrazit další', sk: 'Zobraziť ďalšie', en: 'Show more' },
});

export interface Option<Value> {
  value: Value;
  label: string;
  hint?: string;
}

interface OptionSheetProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  selectedValues: readonly Value[];
  onSelect: (value: Value) => void;
  onClose: () => void;
  isMultiple?: boolean;
}

/** A list to pick from. A long one gets a search that ignores diacritics. */
export function OptionSheet<Value extends string | number>({
  title,
  options,
  selectedValues,
  onSelect,
  onClose,
  isMultiple = false,
}: OptionSheetProps<Value>): ReactNode {
  const t = useTexts();
  const common = useCommonTexts();
  const isWideLayout = useIsWideLayout();
  const searchInput = useRef<TextInputInstance>(null);
  const [query, setQuery] = useState('');
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const matches = options.filter(({ label, hint = '' }) =>
    matchesSearch(`${label} ${hint}`, query),
  );

  function selectOnlyMatch(): void {
    const [match, secondMatch] = matches;
    if (match && !secondMatch && !selectedValues.includes(match.value)) {
      onSelect(match.value);
    }
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      // On a phone the keyboard would cover the list.
      initialFocusRef={isWideLayout ? searchInput : undefined}
      toolbar={
        options.length >= MIN_SEARCHABLE_OPTION_COUNT && (
          <SearchField
            label={common('search')}
            value={query}
            onChange={setQuery}
            ref={searchInput}
            onSubmitEditing={selectOnlyMatch}
          />
        )
      }
      footer={isMultiple && <Button label={common('done')} onPress={onClose} />}
    >
      <View role={isMultiple ? 'group' : 'radiogroup'} aria-label={title}>
        {matches.slice(0, visibleCount).map(({ value, label, hint }) => (
          <ChoiceRow
            key={value}
            role={isMultiple ? 'checkbox' : 'radio'}
            label={label}
            hint={hint}
            value={selectedValues.includes(value)}
            onChange={() => onSelect(value)}
          />
        ))}
      </View>
      {matches.length === 0 && <Text color="muted">{common('noResults')}</Text>}
      {matches.length > visibleCount && (
        <Button
          variant="soft"
          label={t('showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Sheet>
  );
}
