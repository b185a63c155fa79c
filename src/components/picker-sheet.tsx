import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { createSearchMatcher } from '@/utils/text';

import { CheckMark } from './check-mark';
import { EmptyState } from './empty-state';
import { Icon } from './icon';
import { ListRow } from './list-row';
import { ListScreen } from './list-screen';
import { GroupedRow } from './row-group';
import { SearchField } from './search-field';
import { ModalSheet } from './sheet';

export interface PickerOption<Value> {
  value: Value;
  label: string;
  caption?: string;
  /** More text that the search matches. */
  keywords?: string;
  leading?: ReactNode;
}

interface PickerSheetProps<Value> {
  title: string;
  /** `undefined` while loading. */
  options: readonly PickerOption<Value>[] | undefined;
  selectedValues: readonly Value[];
  isMultiple?: boolean;
  /** Shown when there are no options at all. */
  emptyState?: ReactNode;
  footer?: ReactNode;
  /** Receives the pressed value. The caller closes the sheet, or toggles the value. */
  onSelect(value: Value): void;
  onClose(): void;
  /** A further modal sheet, such as a form that creates an option. */
  children?: ReactNode;
}

/** A searchable list to choose from, for lists too long for a menu. */
export function PickerSheet<Value extends string | null>(
  props: PickerSheetProps<Value>,
): ReactNode {
  const { title, options, selectedValues, isMultiple, emptyState, footer, onSelect, onClose } =
    props;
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
    const isSelected = selectedValues.includes(item.value);
    const radioMark = isSelected ? <Icon name="check" color="accent" /> : null;
    return (
      <GroupedRow isFirst={index === 0} isLast={index === matches.length - 1}>
        <ListRow
          role={isMultiple ? 'checkbox' : 'radio'}
          aria-checked={isSelected}
          leading={item.leading}
          title={item.label}
          subtitle={item.caption}
          indicator={isMultiple ? <CheckMark isChecked={isSelected} /> : radioMark}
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
    <ModalSheet title={title} isFullHeight onClose={onClose}>
      <ListScreen
        data={matches}
        keyExtractor={(option) => String(option.value)}
        renderItem={renderOption}
        header={options?.length ? <SearchField value={query} onChange={setQuery} /> : null}
        ListEmptyComponent={<>{options && (options.length > 0 ? noMatchesState : emptyState)}</>}
        footer={footer}
      />
      {props.children}
    </ModalSheet>
  );
}
