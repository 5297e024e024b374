import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {IconLabel} from '../../../components/IconLabel/IconLabel';
import {ListCard} from '../../../components/ListCard/ListCard';
import {OptionSheet} from '../../../components/OptionSheet/OptionSheet';
import {RowDivider} from '../../../components/RowDivider/RowDivider';
import {SectionHeading} from '../../../components/SectionHeading/SectionHeading';
import {ThemedIcon} from '../../../components/ThemedIcon/ThemedIcon';
import {ThemedText} from '../../../components/ThemedText/ThemedText';
import {TouchTarget} from '../../../components/TouchTarget/TouchTarget';
import {strings} from '../../../constants/strings';
import {sizes, spacing} from '../../../constants/theme';

const {preview, resources} = strings.spreadsheets;

function getStatusIcon({field}, columns) {
  if (!field) {
    return {name: 'chevron-down'};
  }
  return columns.filter(column => column.field === field).length > 1
    ? {name: 'alert-outline', color: 'warning'}
    : {name: 'check-bold', color: 'success'};
}

function ColumnRow({columnName, fieldLabel, icon, hasDivider, ...targetProps}) {
  const shownLabel = fieldLabel ?? preview.notImported;
  return (
    <TouchTarget
      aria-label={preview.columnLabel(columnName, shownLabel)}
      style={styles.row}
      {...targetProps}>
      {hasDivider && <RowDivider inset={spacing.lg} />}
      <ThemedText
        color="onSurfaceBody"
        numberOfLines={2}
        style={styles.columnName}>
        {columnName}
      </ThemedText>
      <ThemedIcon name="arrow-right" size={16} />
      <ThemedText
        variant={fieldLabel ? 'labelLarge' : 'bodyMedium'}
        color={fieldLabel ? 'onSurface' : 'onSurfaceVariant'}
        style={styles.fieldLabel}>
        {shownLabel}
      </ThemedText>
      <ThemedIcon size={18} {...icon} />
    </TouchTarget>
  );
}

function listFieldOptions(fieldLabels, columns, selectedColumn) {
  const fieldOptions = Object.entries(fieldLabels).map(([field, label]) => {
    const otherColumn = columns.find(
      column => column.field === field && column !== selectedColumn,
    );
    const support = otherColumn && preview.assignedTo(otherColumn.columnName);
    return {value: field, label, support};
  });
  return [{value: null, label: preview.notImported}, ...fieldOptions];
}

/** Shows the field of each column. `onAssign(columnIndex, field)` changes one. */
export function ColumnList({resource, columns, isDisabled, onAssign}) {
  const [selectedIndex, setSelectedIndex] = useState(0);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const fieldLabels = resources[resource].fields;
  const selectedColumn = columns[selectedIndex];
  const matchedCount = columns.filter(column => column.field).length;

  function openSheet(columnIndex) {
    setSelectedIndex(columnIndex);
    setIsSheetVisible(true);
  }

  return (
    <View>
      <SectionHeading
        title={preview.columns}
        detail={preview.matchedCount(matchedCount, columns.length)}
      />
      <ListCard>
        {columns.map((column, index) => (
          <ColumnRow
            key={index}
            columnName={column.columnName}
            fieldLabel={fieldLabels[column.field]}
            icon={getStatusIcon(column, columns)}
            hasDivider={index > 0}
            isDisabled={isDisabled}
            onPress={() => openSheet(index)}
          />
        ))}
      </ListCard>
      <IconLabel
        icon="gesture-tap"
        label={preview.columnHint}
        style={styles.hint}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        title={selectedColumn.columnName}
        subtitle={preview.sample(selectedColumn.sampleValue)}
        options={listFieldOptions(fieldLabels, columns, selectedColumn)}
        value={selectedColumn.field}
        onSelect={field => onAssign(selectedIndex, field)}
        onDismiss={() => setIsSheetVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  columnName: {flex: 4},
  fieldLabel: {flex: 5},
  hint: {marginTop: spacing.sm},
});
