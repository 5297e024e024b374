import {StyleSheet, View} from 'react-native';

import {IconTile} from '../../../components/IconTile/IconTile';
import {ListCard} from '../../../components/ListCard/ListCard';
import {ListRow} from '../../../components/ListRow/ListRow';
import {RowDivider} from '../../../components/RowDivider/RowDivider';
import {ThemedText} from '../../../components/ThemedText/ThemedText';
import {strings} from '../../../constants/strings';
import {spacing} from '../../../constants/theme';
import {useAppTheme} from '../../../hooks/useAppTheme';
import {ChangeButton} from './ChangeButton';

const {preview} = strings.spreadsheets;

const COUNTS = [
  {outcome: 'created', countKey: 'createdCount', color: 'success'},
  {outcome: 'updated', countKey: 'updatedCount', color: 'primary'},
  {outcome: 'unchanged', countKey: 'unchangedCount', color: 'onSurface'},
];

function OutcomeCount({label, count, color, hasDivider}) {
  const {colors} = useAppTheme();
  const countText =
    count?.toLocaleString('en-US') ?? strings.common.unknownValue;
  return (
    <View
      accessible
      aria-label={`${label}, ${countText}`}
      style={[
        styles.count,
        hasDivider && styles.dividedCount,
        {borderColor: colors.outlineVariant},
      ]}>
      <ThemedText
        variant="headlineSmall"
        color={count ? color : 'onSurfaceVariant'}
        isTabular>
        {countText}
      </ThemedText>
      <ThemedText color="onSurfaceVariant" maxFontSizeMultiplier={1.3}>
        {label}
      </ThemedText>
    </View>
  );
}

/** The file and what its rows do. `report` is null while they are being checked. */
export function FileCard({fileName, report, isDisabled, onChange}) {
  const counts = report?.hasColumnErrors ? null : report;
  return (
    <ListCard>
      <ListRow
        isSpacious
        leading={<IconTile icon="file-table-outline" />}
        title={fileName}
        support={
          report
            ? preview.describeFile(report.rowCount, report.sheetName)
            : preview.checking
        }
        trailing={
          onChange && (
            <ChangeButton
              accessibilityLabel={preview.changeLabel}
              isDisabled={isDisabled}
              onPress={onChange}
            />
          )
        }
      />
      <View style={styles.counts}>
        <RowDivider />
        {COUNTS.map(({outcome, countKey, color}, index) => (
          <OutcomeCount
            key={outcome}
            label={preview.outcomes[outcome]}
            count={counts?.[countKey]}
            color={color}
            hasDivider={index > 0}
          />
        ))}
      </View>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  counts: {flexDirection: 'row', paddingVertical: spacing.md},
  count: {flex: 1, alignItems: 'center'},
  dividedCount: {borderLeftWidth: 1},
});
