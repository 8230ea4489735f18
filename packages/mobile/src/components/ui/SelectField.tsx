// A sheet that lists options, and the field that opens it.

import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { normalizeSearchText } from '../../helpers/text';
import { t } from '../../strings';
import { spacing } from '../../theme';
import { AppText } from './AppText';
import { type ChoiceProps, RadioMark } from './Choices';
import { type FieldProps, PickerField } from './Field';
import { ListRow } from './Rows';
import { Sheet } from './Sheet';
import { SearchField } from './TextField';
import { getSelectionProps, Touchable } from './Touchable';

/** A searchable list renders at most this many matches; typing narrows it. */
const MAX_MATCH_COUNT = 100;

interface OptionListProps<Value> extends ChoiceProps<Value> {
  isSearchable?: boolean;
  emptyMessage?: string;
}

function OptionList<Value>({
  label,
  options,
  value,
  onChange,
  isSearchable = false,
  emptyMessage = t('common.noResults'),
}: OptionListProps<Value>) {
  const [searchText, setSearchText] = useState('');
  const query = normalizeSearchText(searchText);
  const matches = isSearchable
    ? options
        .filter(option =>
          normalizeSearchText(`${option.label} ${option.description ?? ''}`).includes(query),
        )
        .slice(0, MAX_MATCH_COUNT)
    : options;
  return (
    <>
      {isSearchable && <SearchField value={searchText} onChangeText={setSearchText} />}
      <View role="radiogroup" aria-label={label}>
        {matches.map(option => (
          <Touchable
            key={String(option.value)}
            {...getSelectionProps(option.value === value)}
            onPress={() => onChange(option.value)}
            style={styles.option}
          >
            <ListRow
              title={option.label}
              subtitle={option.description}
              icon={option.icon}
              trailing={option.trailing ?? <RadioMark isSelected={option.value === value} />}
            />
          </Touchable>
        ))}
        {matches.length === 0 && (
          <AppText color="textSecondary" isCentered style={styles.empty}>
            {emptyMessage}
          </AppText>
        )}
      </View>
    </>
  );
}

interface OptionSheetProps<Value> extends Omit<OptionListProps<Value>, 'label'> {
  isOpen: boolean;
  onClose: () => void;
  title: string;
}

/** Choosing an option closes the sheet. */
export function OptionSheet<Value>({
  isOpen,
  onClose,
  title,
  onChange,
  ...listProps
}: OptionSheetProps<Value>) {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title}>
      <OptionList
        {...listProps}
        label={title}
        onChange={value => {
          onClose();
          onChange(value);
        }}
      />
    </Sheet>
  );
}

export interface SelectFieldProps<Value> extends OptionListProps<Value>, FieldProps {
  placeholder?: string;
}

export function SelectField<Value>({
  label,
  error,
  hint,
  flex,
  placeholder = t('common.select'),
  ...listProps
}: SelectFieldProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const valueText = listProps.options.find(option => option.value === listProps.value)?.label;
  return (
    <>
      <PickerField
        {...{ label, error, hint, flex, placeholder, valueText }}
        icon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet {...listProps} title={label} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  option: { paddingVertical: 6 },
  empty: { paddingVertical: spacing.xl },
});
