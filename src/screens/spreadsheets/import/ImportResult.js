import {observer} from 'mobx-react-lite';
import {StyleSheet, View} from 'react-native';

import {CenteredMessage} from '../../../components/CenteredMessage/CenteredMessage';
import {IconTile} from '../../../components/IconTile/IconTile';
import {ScreenScrollView} from '../../../components/ScreenScrollView/ScreenScrollView';
import {strings} from '../../../constants/strings';
import {spacing} from '../../../constants/theme';
import {FileCard} from './FileCard';
import {ProblemList} from './ProblemList';

const {resources, result} = strings.spreadsheets;

export const ImportResult = observer(function ImportResult({store}) {
  const {changeCount, fileName, report, resource} = store;
  return (
    <ScreenScrollView>
      <View style={styles.message}>
        <CenteredMessage
          graphic={<IconTile icon="check-bold" tone="success" size={64} />}
          title={result.title(resources[resource].count(changeCount))}
          message={result.message}
        />
      </View>
      <FileCard fileName={fileName} report={report} />
      {report.invalidCount > 0 && (
        <ProblemList
          report={report}
          title={result.skipped(report.invalidCount)}
        />
      )}
    </ScreenScrollView>
  );
});

const styles = StyleSheet.create({
  message: {paddingTop: spacing.xl, paddingBottom: spacing.md},
});
