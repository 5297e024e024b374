import {observer} from 'mobx-react-lite';
import {StyleSheet} from 'react-native';

import {EmptyListView} from '../../../components/EmptyListView/EmptyListView';
import {ScreenScrollView} from '../../../components/ScreenScrollView/ScreenScrollView';
import {ThemedButton} from '../../../components/ThemedButton/ThemedButton';
import {strings} from '../../../constants/strings';
import {describeError} from '../../../utils/describeError';

const {failure} = strings.spreadsheets;

/** Returns why the file itself is the cause, or undefined when a retry may succeed. */
function describeRefusal({code, message}) {
  return {
    file_refused: message,
    file_unreadable: failure.unreadable,
    payload_too_large: failure.tooLarge,
  }[code];
}

export const ImportFailure = observer(function ImportFailure({
  store,
  isDisabled,
}) {
  const refusal = describeRefusal(store.error);
  return (
    <ScreenScrollView contentContainerStyle={styles.content}>
      {refusal ? (
        <EmptyListView
          icon="file-alert-outline"
          tone="error"
          title={failure.refusedTitle}
          message={refusal}
        />
      ) : (
        <EmptyListView
          icon="cloud-alert-outline"
          tone="warning"
          title={failure.failedTitle}
          message={describeError(store.error)}
          action={
            <ThemedButton
              variant="tonal"
              icon="refresh"
              label={strings.common.retry}
              isDisabled={isDisabled}
              onPress={() => store.loadPreview()}
            />
          }
        />
      )}
    </ScreenScrollView>
  );
});

const styles = StyleSheet.create({content: {flexGrow: 1}});
