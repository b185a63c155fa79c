import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { createSearchMatcher } from '@/utils/text';

import { CheckMark } from './check-mark';
import { EmptyState } from './empty-state';
import { Icon } from './icon';
import { ListRow, type ListRowProps } from './list-row';
import { ListScreen } from './list-screen';
import { GroupedRow } from './row-group';
import { SearchField } from './search-field';

export interface PickerOption<Value> {
  value: Value;
  label: string;
  caption?: string;
  /** More text that the search matches. */
  keywords?: string;
  leading?: ReactNode;
}

export interface OptionListProps<Value> {
  /** `undefined` while loading. */
  options: readonly PickerOption<Value>[] | undefined;
  /** Omit it when a press leads to another step, and nothing stays selected. */
  selectedValues?: readonly Value[];
  isMultiple?: boolean;
  /** Shown when there are no options at all. */
  emptyState?: ReactNode;
  /** As a function, it receives the values that match the search. */
  footer?: ReactNode | ((matchingValues: Value[]) => ReactNode);
  /** Receives the pressed value. The caller closes the sheet, or toggles the value. */
  onSelect(value: Value): void;
}

/** A searchable list to choose from, as the body of a full-height sheet. */
export function OptionList<Value extends string | null>(props: OptionListProps<Value>): ReactNode {
  const { options, selectedValues, isMultiple = false, emptyState, footer, onSelect } = props;
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const matchesQuery = createSearchMatcher(query);
  const matches = (options ?? []).filter(({ label, caption = '', keywords = '' }) =>
    matchesQuery(label, caption, keywords),
  );

  function renderOption({
    item,
    index,
  }: {
    item: PickerOption<Value>;
    index: number;
  }): ReactElement {
    return (
      <GroupedRow isFirst={index === 0} isLast={index === matches.length - 1}>
        <ListRow
          {...(selectedValues && getChoiceProps(selectedValues.includes(item.value), isMultiple))}
          leading={item.leading}
          title={item.label}
          subtitle={item.caption}
          onPress={() => {
            Keyboard.dismiss();
            onSelect(item.value);
          }}
        />
      </GroupedRow>
    );
  }

  const noMatchesState = (
    <EmptyState
      icon="search"
      title={t('common.search.noMatchesTitle')}
      hint={t('common.search.noMatchesHint')}
    />
  );

  return (
    <ListScreen
      data={matches}
      keyExtractor={(option) => String(option.value)}
      renderItem={renderOption}
      header={options?.length ? <SearchField value={query} onChange={setQuery} /> : null}
      isEmptyStateCentered={options?.length === 0}
      ListEmptyComponent={<>{options && (options.length > 0 ? noMatchesState : emptyState)}</>}
      footer={typeof footer === 'function' ? footer(matches.map(({ value }) => value)) : footer}
    />
  );
}

function getChoiceProps(
  isSelected: boolean,
  isMultiple: boolean,
): Pick<ListRowProps, 'role' | 'aria-checked' | 'indicator'> {
  const radioMark = isSelected ? <Icon name="check" color="accent" /> : null;
  return {
    role: isMultiple ? 'checkbox' : 'radio',
    'aria-checked': isSelected,
    indicator: isMultiple ? <CheckMark isChecked={isSelected} /> : radioMark,
  };
}
