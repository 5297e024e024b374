import isEmpty from 'lodash/isEmpty';
import {useRef, useState} from 'react';
import {Keyboard} from 'react-native';

import {FormScreen} from '../../components/FormScreen/FormScreen';
import {strings} from '../../constants/strings';
import {useRecordForm} from '../../hooks/useRecordForm';
import {pickChangedFields} from '../../utils/pickChangedFields';
import {BuyerFields} from './BuyerFields';
import {buyerSchema, toFormValues} from './buyerSchema';
import {SimilarBuyersBanner} from './SimilarBuyersBanner';
import {useSimilarBuyerCheck} from './useSimilarBuyerCheck';

const text = strings.buyers.form;

/**
 * Edits `buyer`, or creates one without it. With `onSelectSimilar`, a similar
 * buyer can be taken in place of the new one.
 */
export function BuyerForm({buyer, title, onSaved, onSelectSimilar}) {
  const [defaultValues] = useState(() => toFormValues(buyer));
  const scrollRef = useRef(null);

  function updateRecord(api, values, buyerId) {
    const changes = pickChangedFields(values, buyer && defaultValues);
    return isEmpty(changes) ? buyer : api.buyers.changeBuyer(buyerId, changes);
  }

  const recordForm = useRecordForm({
    schema: buyerSchema,
    defaultValues,
    recordId: buyer?.id,
    createRecord: (api, values, idempotencyKey) =>
      api.buyers.createBuyer(values, idempotencyKey),
    updateRecord,
    changedResources: buyer ? ['buyers', 'orders', 'routes'] : ['buyers'],
    fieldErrorsByCode: {buyer_code_in_use: {buyerCode: text.buyerCodeInUse}},
    onSaved,
  });

  const {similarBuyers, isChecking, checkThenSubmit} = useSimilarBuyerCheck(
    recordForm,
    () => {
      Keyboard.dismiss();
      scrollRef.current?.scrollTo({y: 0});
    },
  );
  const hasSimilarBuyers = similarBuyers.length > 0;

  function selectSimilarBuyer(similarBuyer) {
    recordForm.closeForm(() => onSelectSimilar(similarBuyer));
  }

  return (
    <FormScreen
      title={title}
      recordForm={{...recordForm, isSaving: recordForm.isSaving || isChecking}}
      saveLabel={hasSimilarBuyers ? text.saveAsNew : text.save}
      onSave={buyer ? recordForm.submitForm : checkThenSubmit}
      scrollRef={scrollRef}>
      {hasSimilarBuyers && (
        <SimilarBuyersBanner
          buyers={similarBuyers}
          onSelect={onSelectSimilar && selectSimilarBuyer}
        />
      )}
      <BuyerFields form={recordForm.form} />
    </FormScreen>
  );
}
