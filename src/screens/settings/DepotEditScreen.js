import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {useController} from 'react-hook-form';

import {FieldMessages} from '../../components/FieldMessages/FieldMessages';
import {FormScreen} from '../../components/FormScreen/FormScreen';
import {FormTextField} from '../../components/FormTextField/FormTextField';
import {IconLabel} from '../../components/IconLabel/IconLabel';
import {strings} from '../../constants/strings';
import {useSession} from '../../hooks/useSession';
import {pickChangedFields} from '../../utils/pickChangedFields';
import {DepotLocationCard} from './DepotLocationCard';
import {depotSchema, toFormValues, toSettingsFields} from './depotSchema';
import {useSettingsForm} from './useSettingsForm';

const text = strings.settings.depot;

export const DepotEditScreen = observer(function DepotEditScreen() {
  const {settings} = useSession();
  const [defaultValues] = useState(() => toFormValues(settings));
  const recordForm = useSettingsForm({
    schema: depotSchema,
    defaultValues,
    getChanges: values =>
      toSettingsFields(pickChangedFields(values, defaultValues)),
    savedTitle: text.saved,
  });
  const {form, submitForm} = recordForm;
  const {field, fieldState} = useController({
    control: form.control,
    name: 'location',
  });

  // A sheet's "Save location" submits the form, which keeps the location if that fails.
  function saveLocation(location) {
    field.onChange(location);
    submitForm();
  }

  return (
    <FormScreen
      title={text.title}
      recordForm={recordForm}
      saveLabel={text.save}>
      <FormTextField
        form={form}
        name="depotLabel"
        label={text.name}
        placeholder={text.namePlaceholder}
        isOptional
        returnKeyType="done"
      />
      <DepotLocationCard location={field.value} onChange={saveLocation} />
      <FieldMessages error={fieldState.error?.message} />
      {defaultValues.location && (
        <IconLabel icon="information-outline" label={text.existingRoutesNote} />
      )}
    </FormScreen>
  );
});
