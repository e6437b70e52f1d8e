import { useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { BottomSheet } from '../BottomSheet';
import { RowGroup } from '../Card';
import { Column } from '../Layout';
import { FieldRow, type FieldRowProps } from './FieldRow';
import { OptionRow } from './OptionRow';
import { TextField } from './TextField';

const SEARCH_OPTION_COUNT = 40;

export interface Choice<TValue> {
  value: TValue;
  label: string;
  detail?: string;
  leading?: ReactNode;
}

interface ChoiceRowProps<TValue> extends FieldRowProps {
  choices: readonly Choice<TValue>[];
  value: TValue;
  onChange(value: TValue): void;
}

function SearchableList<TValue>({
  choices,
  renderChoice,
}: {
  choices: readonly Choice<TValue>[];
  renderChoice(choice: Choice<TValue>): ReactElement;
}): ReactElement {
  const [query, setQuery] = useState('');
  const matches = choices.filter(({ label, detail = '' }) =>
    `${label} ${detail}`.toLowerCase().includes(query.trim().toLowerCase()),
  );
  return (
    <Column style={styles.searchable}>
      <TextField
        label="Search"
        icon="search-outline"
        value={query}
        onChangeText={setQuery}
        autoCorrect={false}
        returnKeyType="search"
      />
      <FlatList
        data={matches}
        keyExtractor={({ value }) => String(value)}
        renderItem={({ item }) => renderChoice(item)}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={<AppText color="textSecondary">Nothing matches. Try another name.</AppText>}
      />
    </Column>
  );
}

/** A row that opens a sheet with one choice. A long list gets a search field. */
export function ChoiceRow<TValue>({
  choices,
  value,
  onChange,
  ...rowProps
}: ChoiceRowProps<TValue>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selected = choices.find((choice) => choice.value === value);
  const isSearchable = choices.length > SEARCH_OPTION_COUNT;

  function renderChoice({ value: choiceValue, ...choice }: Choice<TValue>): ReactElement {
    const select = (): void => {
      setIsOpen(false);
      onChange(choiceValue);
    };
    return (
      <OptionRow
        key={String(choiceValue)}
        role="radio"
        {...choice}
        isSelected={choiceValue === value}
        onPress={select}
      />
    );
  }

  return (
    <>
      <FieldRow {...rowProps} valueText={selected?.label ?? String(value)} onPress={() => setIsOpen(true)}>
        {selected?.leading}
      </FieldRow>
      <BottomSheet
        isVisible={isOpen}
        title={rowProps.label}
        hasOwnScrolling={isSearchable}
        onClose={() => setIsOpen(false)}
      >
        {isSearchable ? (
          <SearchableList choices={choices} renderChoice={renderChoice} />
        ) : (
          <RowGroup>{choices.map(renderChoice)}</RowGroup>
        )}
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  searchable: { height: 520, flexShrink: 1, paddingHorizontal: spacing.lg },
});
