import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {StyleSheet} from 'react-native';

import {ActionFooter} from '../../../components/ActionFooter/ActionFooter';
import {CheckboxField} from '../../../components/CheckboxField/CheckboxField';
import {ThemedButton} from '../../../components/ThemedButton/ThemedButton';
import {strings} from '../../../constants/strings';
import {spacing} from '../../../constants/theme';
import {useSession} from '../../../hooks/useSession';

const {failure, intro, preview, resources} = strings.spreadsheets;

const ConfirmationFooter = observer(function ConfirmationFooter({
  store,
  importAction,
}) {
  const {isOffline} = useSession();
  const {changeCount, report} = store;
  const countText = resources[store.resource].count(changeCount);
  const blockedLabel = report.hasColumnErrors
    ? preview.checkColumns
    : preview.nothingToImport;

  const skipField = report.invalidCount > 0 && changeCount > 0 && (
    <CheckboxField
      title={preview.skipInvalid(report.invalidCount)}
      titleVariant="bodyLarge"
      isChecked={store.skipInvalidRows}
      isDisabled={store.isLoading || importAction.isRunning}
      onChange={store.setSkipInvalidRows}
      style={styles.skipField}
    />
  );

  return (
    <ActionFooter summary={skipField}>
      <ThemedButton
        icon={changeCount > 0 ? 'tray-arrow-down' : undefined}
        label={changeCount > 0 ? preview.confirm(countText) : blockedLabel}
        isLoading={importAction.isRunning}
        isDisabled={isOffline || !store.canImport}
        onPress={() => importAction.runAction()}
      />
    </ActionFooter>
  );
});

export const ImportFooter = observer(function ImportFooter({
  stage,
  store,
  importAction,
}) {
  const navigation = useNavigation();
  const {isOffline} = useSession();

  if (stage === 'preview') {
    return (
      store.report && (
        <ConfirmationFooter store={store} importAction={importAction} />
      )
    );
  }
  return (
    <ActionFooter>
      {stage === 'result' ? (
        <ThemedButton
          label={strings.common.done}
          onPress={() => navigation.goBack()}
        />
      ) : (
        <ThemedButton
          icon="file-search-outline"
          label={stage === 'intro' ? intro.choose : failure.chooseAnother}
          isDisabled={isOffline}
          onPress={() => store.chooseFile()}
        />
      )}
    </ActionFooter>
  );
});

const styles = StyleSheet.create({
  skipField: {marginHorizontal: -spacing.lg, marginVertical: -spacing.sm},
});
