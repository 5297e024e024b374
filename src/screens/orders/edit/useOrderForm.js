import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';

import {SCREENS} from '../../../constants/screenNames';
import {strings} from '../../../constants/strings';
import {useRecordForm} from '../../../hooks/useRecordForm';
import {createOrderWriter} from '../../../models/orders/createOrderWriter';
import {listPriceChanges} from '../../../models/orders/orderLines';
import {showToast} from '../../../utils/showToast';
import {setFormValue} from './formValues';
import {orderSchema} from './orderSchema';

const text = strings.orders.form;

/**
 * The record form of an order, and the ways to resolve a refused save.
 *
 * @param {import('../../../models/orders/orderFormQuery').OrderFormSource} source
 */
export function useOrderForm({order, values: defaultValues}) {
  const navigation = useNavigation();
  const [writer] = useState(() => createOrderWriter(order?.version));
  const [reviewedOrder, setReviewedOrder] = useState(null);

  function showOrder(params) {
    // An edit returns to the screen that it came from; a new order has none yet.
    if (order) {
      navigation.popTo(SCREENS.orderView, params);
    } else {
      navigation.replace(SCREENS.orderView, params);
    }
  }

  const recordForm = useRecordForm({
    schema: orderSchema,
    defaultValues,
    recordId: order?.id,
    createRecord: writer.createRecord,
    updateRecord: writer.updateRecord,
    changedResources: ['orders'],
    fieldErrorsByCode: {buyer_deleted: {buyer: text.buyerDeleted}},
    onSaved(savedOrder, values) {
      showToast({title: text.saved(savedOrder.orderNumber)});
      showOrder({
        orderId: savedOrder.id,
        priceChanges: listPriceChanges(values.lines, savedOrder.lines),
      });
    },
  });
  const {form, closeForm, submitForm, clearSaveError} = recordForm;

  return {
    recordForm,

    refusalHandlers: {
      viewOrder: ({id}) => navigation.push(SCREENS.orderView, {orderId: id}),
      reviewOrder: setReviewedOrder,
      startNewOrder: draft =>
        closeForm(() => navigation.replace(SCREENS.orderEdit, {draft})),
      removeProducts(productIds) {
        setFormValue(
          form,
          'lines',
          form
            .getValues('lines')
            .filter(line => !productIds.includes(line.productId)),
        );
        clearSaveError();
      },
    },

    conflictSheet: {
      storedOrder: reviewedOrder,
      onDismiss: () => setReviewedOrder(null),
      onOverwrite() {
        setReviewedOrder(null);
        writer.acceptVersion(reviewedOrder);
        submitForm();
      },
      onKeepStored() {
        setReviewedOrder(null);
        closeForm(() => showOrder({orderId: reviewedOrder.id}));
      },
    },
  };
}
