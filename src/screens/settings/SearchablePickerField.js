import {useState} from 'react';
import {useController} from 'react-hook-form';
import {Keyboard} from 'react-native';

import {BottomSheet} from '../../components/BottomSheet/BottomSheet';
import {CardSegment} from '../../components/CardSegment/CardSegment';
import {EmptyListView} from '../../components/EmptyListView/EmptyListView';
import {PickerField} from '../../components/PickerField/PickerField';
import {RadioRow} from '../../components/RadioRow/RadioRow';
import {SearchField} from '../../components/SearchField/SearchField';
import {VirtualizedRowList} from '../../components/VirtualizedRowList/VirtualizedRowList';
import {strings} from '../../constants/strings';
import {filterOptions} from '../../models/settings/regionalOptions';

const {loading} = strings.common;

function OptionList({listOptions, value, searchPlaceholder, onSelect}) {
  const [searchText, setSearchText] = useState('');
  const options = filterOptions(listOptions(), searchText, value);

  function renderOption(item, position) {
    return (
      <CardSegment {...position}>
        <RadioRow
          title={item.label}
          support={item.support}
          hasDivider={!position.isFirst}
          isSelected={item.value === value}
          onPress={() => onSelect(item.value)}
        />
      </CardSegment>
    );
  }

  return (
    <>
      <SearchField
        placeholder={searchPlaceholder}
        value={searchText}
        onChangeText={setSearchText}
      />
      <VirtualizedRowList
        // A new search starts at the top of its results.
        key={searchText}
        role="radiogroup"
        rows={options}
        keyExtractor={option => option.value}
        renderRow={renderOption}
        ListEmptyComponent={
          <EmptyListView
            icon="magnify"
            tone="neutral"
            title={loading.noResultsTitle}
            message={loading.noResultsMessage(searchText.trim())}
          />
        }
      />
    </>
  );
}

/**
 * Binds the field `name` of `form` to one of a long list. Other props go to `PickerField`.
 *
 * @param {object} props
 * @param {() => import('../../models/settings/regionalOptions').Option[]} props.listOptions
 * @param {(value: string) => string} props.formatValue
 * @param {string} props.searchPlaceholder
 */
export function SearchablePickerField({
  form,
  name,
  listOptions,
  formatValue,
  searchPlaceholder,
  ...fieldProps
}) {
  const {field, fieldState} = useController({control: form.control, name});
  const [isOpen, setIsOpen] = useState(false);

  function selectValue(value) {
    Keyboard.dismiss();
    field.onChange(value);
    setIsOpen(false);
  }

  return (
    <>
      <PickerField
        value={formatValue(field.value)}
        error={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      <BottomSheet
        isVisible={isOpen}
        onDismiss={() => setIsOpen(false)}
        title={fieldProps.label}
        isScrollable={false}
        isFullHeight>
        <OptionList
          listOptions={listOptions}
          value={field.value}
          searchPlaceholder={searchPlaceholder}
          onSelect={selectValue}
        />
      </BottomSheet>
    </>
  );
}
