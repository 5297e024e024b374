import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';
import {useState} from 'react';
import {useWatch} from 'react-hook-form';

import {useWriteAction} from '../../hooks/useWriteAction';

const COMPARED_FIELD_NAMES = ['name', 'city', 'phone'];

/**
 * Puts a search for similar buyers before the submission of `recordForm`. With
 * a match it calls `onMatch` instead, and the same input then passes unchecked.
 */
export function useSimilarBuyerCheck({form, submitForm}, onMatch) {
  const [lastCheck, setLastCheck] = useState(null);
  const comparedValues = useWatch({
    control: form.control,
    name: COMPARED_FIELD_NAMES,
  });
  const isChecked = isEqual(lastCheck?.comparedValues, comparedValues);

  const {runAction, isRunning} = useWriteAction({
    sendRequest: (api, values) =>
      api.buyers.listSimilarBuyers(pick(values, COMPARED_FIELD_NAMES)),
    onSuccess({items}) {
      setLastCheck({comparedValues, similarBuyers: items});
      if (items.length > 0) {
        onMatch();
      } else {
        submitForm();
      }
    },
  });

  return {
    similarBuyers: isChecked ? lastCheck.similarBuyers : [],
    isChecking: isRunning,
    checkThenSubmit: isChecked
      ? submitForm
      : form.handleSubmit(values => runAction(values)),
  };
}
