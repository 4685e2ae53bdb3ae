import { foldText } from '@regulars/core/text/normalize.ts';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../Icon.tsx';
import { ListRow } from '../ListRow.tsx';
import { ScreenList } from '../screen/ScreenList.tsx';
import { Sheet } from '../Sheet.tsx';
import { Text } from '../Text.tsx';
import { spacing } from '../theme/tokens.ts';
import { FieldFrame, PickerButton, type FieldProps } from './FieldFrame.tsx';
import { SearchField } from './SearchField.tsx';

const MAX_OPTIONS_WITHOUT_SEARCH = 15;

export interface SelectOption<Value> {
  value: Value;
  label: string;
  description?: string;
}

interface SelectProps<Value> extends FieldProps<Value> {
  options: readonly SelectOption<Value>[];
  placeholder?: string;
}

interface OptionListProps<Value> {
  options: readonly SelectOption<Value>[];
  renderOption: (option: SelectOption<Value>) => ReactElement;
}

function SearchableOptions<Value>({ options, renderOption }: OptionListProps<Value>): ReactElement {
  const [searchText, setSearchText] = useState('');
  const foldedSearch = foldText(searchText.trim());
  const matches = options.filter((option) =>
    foldText(`${option.label} ${option.description ?? ''}`).includes(foldedSearch),
  );
  return (
    <>
      <View style={{ paddingHorizontal: spacing.lg, paddingBottom: spacing.sm }}>
        <SearchField label="Search" value={searchText} onChange={setSearchText} />
      </View>
      <ScreenList
        data={matches}
        scrollResetKey={foldedSearch}
        renderItem={({ item }) => renderOption(item)}
        ListEmptyComponent={<Text color="softText">Nothing matches that search.</Text>}
      />
    </>
  );
}

function OptionSheet<Value>({
  label,
  value,
  options,
  onChange,
  onClose,
}: SelectProps<Value> & { onClose: () => void }): ReactElement {
  function renderOption(option: SelectOption<Value>): ReactElement {
    return (
      <ListRow
        title={option.label}
        subtitle={option.description}
        trailing={option.value === value ? <Icon name="check" color="accent" /> : null}
        onPress={() => {
          onClose();
          onChange(option.value);
        }}
      />
    );
  }

  if (options.length > MAX_OPTIONS_WITHOUT_SEARCH) {
    return (
      <Sheet title={label} onClose={onClose} isScrollable={false}>
        <SearchableOptions options={options} renderOption={renderOption} />
      </Sheet>
    );
  }
  return (
    <Sheet title={label} onClose={onClose}>
      <View>
        {options.map((option) => (
          <View key={String(option.value)}>{renderOption(option)}</View>
        ))}
      </View>
    </Sheet>
  );
}

/** A select without a visible label, for use inside a `FieldFrame`. */
export function SelectBox<Value>(props: SelectProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const valueText = props.options.find((option) => option.value === props.value)?.label;
  return (
    <>
      <PickerButton {...props} valueText={valueText} onPress={() => setIsOpen(true)} />
      {isOpen && <OptionSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}

export function SelectField<Value>(props: SelectProps<Value>): ReactElement {
  return (
    <FieldFrame {...props}>
      <SelectBox {...props} />
    </FieldFrame>
  );
}
