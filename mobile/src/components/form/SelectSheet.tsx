import { FlashList } from '@shopify/flash-list';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement } from 'react';
import { BottomSheet } from '../BottomSheet';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { filterOptions, type SelectOption } from './filter-options';
import { SearchInput } from './SearchInput';

export type { SelectOption };

export interface SelectSheetProps<Value> {
  isOpen: boolean;
  title: string;
  options: readonly SelectOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  onClose: () => void;
}

interface SearchableListProps<Value> {
  options: readonly SelectOption<Value>[];
  selectedIndex: number;
  renderOption: (option: SelectOption<Value>) => ReactElement;
}

const MAX_OPTIONS_WITHOUT_SEARCH = 12;
/** The options that show above the selected one. */
const LEADING_OPTION_COUNT = 2;

/** Opens at the selected option. Each search starts at its best match. */
function SearchableList<Value>({
  options,
  selectedIndex,
  renderOption,
}: SearchableListProps<Value>): ReactElement {
  const [query, setQuery] = useState('');
  return (
    <>
      <SearchInput label="Search" value={query} onChange={setQuery} />
      <Card role="radiogroup" padding="rows" isFlexible>
        <FlashList
          key={query}
          data={filterOptions(options, query)}
          initialScrollIndex={
            query === '' && selectedIndex > LEADING_OPTION_COUNT
              ? selectedIndex - LEADING_OPTION_COUNT
              : undefined
          }
          keyExtractor={(option) => String(option.value)}
          renderItem={({ item }) => renderOption(item)}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          ListEmptyComponent={
            <ListRow title="Nothing found" subtitle="Check the spelling, or try another word." />
          }
        />
      </Card>
    </>
  );
}

/** A sheet that picks one option. A long list gets a search field. */
export function SelectSheet<Value>({
  options,
  value,
  onChange,
  ...sheetProps
}: SelectSheetProps<Value>): ReactElement {
  const isSearchable = options.length > MAX_OPTIONS_WITHOUT_SEARCH;

  function renderOption(option: SelectOption<Value>): ReactElement {
    return (
      <ListRow
        key={String(option.value)}
        role="radio"
        aria-checked={option.value === value}
        title={option.label}
        subtitle={option.description}
        trailing={option.value === value && <Icon icon={Check} color="accent" />}
        onPress={() => {
          sheetProps.onClose();
          onChange(option.value);
        }}
      />
    );
  }

  return (
    <BottomSheet height={isSearchable ? 'full' : 'content'} {...sheetProps}>
      {isSearchable ? (
        <SearchableList
          options={options}
          selectedIndex={options.findIndex((option) => option.value === value)}
          renderOption={renderOption}
        />
      ) : (
        <Card role="radiogroup" padding="rows">
          {options.map(renderOption)}
        </Card>
      )}
    </BottomSheet>
  );
}
