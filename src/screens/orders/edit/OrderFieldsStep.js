import {useRef} from 'react';
import {useWatch} from 'react-hook-form';

import {FormScreen} from '../../../components/FormScreen/FormScreen';
import {FormTextField} from '../../../components/FormTextField/FormTextField';
import {strings} from '../../../constants/strings';
import {BuyerField} from './BuyerField';
import {ConflictSheet} from './ConflictSheet';
import {describeRefusal} from './describeRefusal';
import {LinesField} from './LinesField';
import {LiveTotal} from './LiveTotal';
import {OmissionBanner} from './OmissionBanner';

const text = strings.orders.form;

/** @param {{orderForm: object}} props The result of `useOrderForm`. */
export function OrderFieldsStep({title, source, orderForm}) {
  const {recordForm, refusalHandlers, conflictSheet} = orderForm;
  const {form, saveError} = recordForm;
  const scrollRef = useRef(null);
  // Renders on input only while a refusal shows, because its action depends on the values.
  useWatch({control: form.control, disabled: !saveError});
  const input = {
    values: form.getValues(),
    loadedLines: source.order?.lines ?? [],
  };
  const refusal =
    saveError && describeRefusal(saveError, input, refusalHandlers);
  const {message = recordForm.saveErrorMessage, ...errorAction} = refusal ?? {};

  return (
    <FormScreen
      title={title}
      subtitle={
        source.sourceOrderNumber &&
        text.duplicateSubtitle(source.sourceOrderNumber)
      }
      recordForm={{...recordForm, saveErrorMessage: message}}
      errorAction={errorAction}
      saveLabel={text.save}
      summary={<LiveTotal form={form} />}
      scrollRef={scrollRef}>
      <OmissionBanner source={source} />
      <BuyerField
        form={form}
        onFocus={() => scrollRef.current.scrollTo({y: 0})}
      />
      <LinesField form={form} />
      <FormTextField
        form={form}
        name="notes"
        label={text.notes}
        placeholder={text.notesPlaceholder}
        isOptional
        multiline
      />
      <ConflictSheet {...conflictSheet} />
    </FormScreen>
  );
}
