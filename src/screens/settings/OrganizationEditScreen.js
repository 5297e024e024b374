import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {View} from 'react-native';

import {ConfirmationDialog} from '../../components/ConfirmationDialog/ConfirmationDialog';
import {FormScreen} from '../../components/FormScreen/FormScreen';
import {SectionHeading} from '../../components/SectionHeading/SectionHeading';
import {strings} from '../../constants/strings';
import {useAdapters} from '../../hooks/useAdapters';
import {useRemoteRecord} from '../../hooks/useQuery';
import {useSession} from '../../hooks/useSession';
import {setupProgressQuery} from '../../models/settings/settingsQueries';
import {formatCents} from '../../utils/formatCents';
import {pickChangedFields} from '../../utils/pickChangedFields';
import {EstimateFields} from './EstimateFields';
import {
  organizationSchema,
  proposeTimeZone,
  toFormValues,
  toSettingsFields,
} from './organizationSchema';
import {RegionFields} from './RegionFields';
import {useSettingsForm} from './useSettingsForm';

const {organization: text, currencyChange} = strings.settings;
const EXAMPLE_AMOUNT_CENTS = 10000;

function CurrencyChangeDialog({oldCode, newCode, ...dialogProps}) {
  return (
    <ConfirmationDialog
      icon="cash-sync"
      tone="warning"
      title={currencyChange.title(newCode)}
      message={currencyChange.message(
        formatCents(EXAMPLE_AMOUNT_CENTS, oldCode),
        formatCents(EXAMPLE_AMOUNT_CENTS, newCode),
      )}
      confirmLabel={currencyChange.confirm}
      {...dialogProps}
    />
  );
}

export const OrganizationEditScreen = observer(
  function OrganizationEditScreen() {
    const {clock} = useAdapters();
    const [initialSettings] = useState(useSession().settings);
    const progress = useRemoteRecord(setupProgressQuery);
    const [isConfirming, setIsConfirming] = useState(false);
    const proposedTimeZone = proposeTimeZone(
      initialSettings,
      clock.getTimeZone(),
    );

    const recordForm = useSettingsForm({
      schema: organizationSchema,
      defaultValues: toFormValues(initialSettings, proposedTimeZone),
      getChanges: values =>
        pickChangedFields(
          toSettingsFields(values, initialSettings),
          initialSettings,
        ),
      savedTitle: text.saved,
    });
    const {form, submitForm} = recordForm;

    function requestSave({currencyCode}) {
      // While the progress is unknown, orders are assumed to exist.
      const hasOrders = progress.data?.hasOrders ?? true;
      if (hasOrders && currencyCode !== initialSettings.currencyCode) {
        setIsConfirming(true);
      } else {
        submitForm();
      }
    }

    function confirmCurrencyChange() {
      setIsConfirming(false);
      submitForm();
    }

    return (
      <FormScreen
        title={text.title}
        recordForm={recordForm}
        saveLabel={text.save}
        onSave={form.handleSubmit(requestSave)}>
        <View>
          <RegionFields form={form} proposedTimeZone={proposedTimeZone} />
          <SectionHeading title={text.estimates} />
          <EstimateFields
            form={form}
            storedSpeedKmh={initialSettings.averageSpeedKmh}
          />
        </View>
        <CurrencyChangeDialog
          isVisible={isConfirming}
          oldCode={initialSettings.currencyCode}
          newCode={form.getValues('currencyCode')}
          onConfirm={confirmCurrencyChange}
          onCancel={() => setIsConfirming(false)}
        />
      </FormScreen>
    );
  },
);
