import { Fragment, type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/lib/theme/createThemedStyles';

import { Divider } from './Divider';
import { NoMatchesState } from './NoMatchesState';
import { type OptionContent, OptionRow } from './OptionRow';
import { RecyclingList } from './RecyclingList';
import { SearchField } from './SearchField';

export interface Option<Value extends string = string> extends OptionContent {
  value: Value;
  /** Hidden text that a search also matches. */
  keywords?: string;
}

export interface OptionSearchProps {
  /** Adds a search field. Returns the items whose text matches `query`. */
  searchFilter?: <Item>(
    items: readonly Item[],
    query: string,
    getText: (item: Item) => string,
  ) => Item[];
  searchPlaceholder?: string;
  noMatchesMessage?: string;
}

interface OptionListProps<Value extends string> extends OptionSearchProps {
  role: 'radio' | 'checkbox';
  options: readonly Option<Value>[];
  isSelected: (value: Value) => boolean;
  onSelect: (value: Value) => void;
}

function getSearchText({ label, description = '', keywords = '' }: Option): string {
  return `${label} ${description} ${keywords}`;
}

/** The content of an option sheet. A searchable list is virtualized. */
export function OptionList<Value extends string>({
  role,
  options,
  isSelected,
  onSelect,
  searchFilter,
  searchPlaceholder,
  noMatchesMessage,
}: OptionListProps<Value>): ReactElement {
  const styles = useStyles();
  const [query, setQuery] = useState('');

  function renderOption(option: Option<Value>, index: number): ReactElement {
    return (
      <>
        {index > 0 && <Divider isInset />}
        <OptionRow
          {...option}
          role={role}
          isChecked={isSelected(option.value)}
          onPress={() => onSelect(option.value)}
        />
      </>
    );
  }

  if (!searchFilter) {
    return (
      <View style={styles.staticList}>
        {options.map((option, index) => (
          <Fragment key={option.value}>{renderOption(option, index)}</Fragment>
        ))}
      </View>
    );
  }

  return (
    <>
      <View style={styles.search}>
        <SearchField value={query} onChangeText={setQuery} placeholder={searchPlaceholder} />
      </View>
      <RecyclingList
        data={searchFilter(options, query, getSearchText)}
        keyExtractor={(option) => option.value}
        renderItem={({ item, index }) => renderOption(item, index)}
        ListEmptyComponent={<NoMatchesState message={noMatchesMessage} />}
        contentContainerStyle={styles.listContent}
      />
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  staticList: { marginHorizontal: -spacing.md },
  search: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  listContent: { paddingHorizontal: spacing.xs },
}));
