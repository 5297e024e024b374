import groupBy from 'lodash/groupBy';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {IconLabel} from '../../../components/IconLabel/IconLabel';
import {ListCard} from '../../../components/ListCard/ListCard';
import {ListRow} from '../../../components/ListRow/ListRow';
import {SectionHeading} from '../../../components/SectionHeading/SectionHeading';
import {ThemedButton} from '../../../components/ThemedButton/ThemedButton';
import {ThemedText} from '../../../components/ThemedText/ThemedText';
import {strings} from '../../../constants/strings';
import {spacing} from '../../../constants/theme';

const {preview} = strings.spreadsheets;

const INITIAL_ROW_COUNT = 5;
const ADDED_ROW_COUNT = 25;

function ProblemRow({errors, hasDivider}) {
  const [{rowNumber, recordName}] = errors;
  return (
    <ListRow
      accessible
      icon="alert-circle"
      iconColor="error"
      title={preview.problemRow(rowNumber, recordName)}
      hasDivider={hasDivider}>
      {errors.map(({message, columnName}) => (
        <View key={message}>
          <ThemedText color="error">{message}</ThemedText>
          {columnName && (
            <ThemedText variant="bodySmall" color="onSurfaceVariant">
              {preview.problemColumn(columnName)}
            </ThemedText>
          )}
        </View>
      ))}
    </ListRow>
  );
}

/** The invalid rows of an ImportReport, which lists only the first of very many. */
export function ProblemList({report, title, detail}) {
  const [shownCount, setShownCount] = useState(INITIAL_ROW_COUNT);
  const rows = Object.values(groupBy(report.errors, 'rowNumber'));
  const hasHiddenRows = rows.length > shownCount;
  const unlistedCount = report.invalidCount - rows.length;

  return (
    <View>
      <SectionHeading title={title} detail={detail} />
      <ListCard>
        {rows.slice(0, shownCount).map((errors, index) => (
          <ProblemRow
            key={errors[0].rowNumber}
            errors={errors}
            hasDivider={index > 0}
          />
        ))}
      </ListCard>
      {hasHiddenRows && (
        <ThemedButton
          variant="text"
          isCompact
          label={preview.showMore}
          onPress={() => setShownCount(shownCount + ADDED_ROW_COUNT)}
        />
      )}
      {!hasHiddenRows && unlistedCount > 0 && (
        <IconLabel
          icon="information-outline"
          label={preview.unlisted(unlistedCount)}
          style={styles.note}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({note: {marginTop: spacing.sm}});
