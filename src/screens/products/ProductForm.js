import {useNavigation} from '@react-navigation/native';
import isEmpty from 'lodash/isEmpty';
import {useState} from 'react';

import {FormScreen} from '../../components/FormScreen/FormScreen';
import {strings} from '../../constants/strings';
import {useRecordForm} from '../../hooks/useRecordForm';
import {pickChangedFields} from '../../utils/pickChangedFields';
import {showToast} from '../../utils/showToast';
import {DeleteProductAction} from './DeleteProductAction';
import {InactiveProductBanner} from './InactiveProductBanner';
import {ProductFields} from './ProductFields';
import {productSchema, toFormValues} from './productSchema';

const text = strings.products.form;

/** Edits `product`, or creates one without it. */
export function ProductForm({product}) {
  const navigation = useNavigation();
  const [initialProduct] = useState(product);

  function updateRecord(api, values, productId) {
    const changes = pickChangedFields(values, initialProduct);
    return isEmpty(changes)
      ? product
      : api.products.changeProduct(productId, changes);
  }

  const recordForm = useRecordForm({
    schema: productSchema,
    defaultValues: toFormValues(initialProduct),
    recordId: product?.id,
    createRecord: (api, values, idempotencyKey) =>
      api.products.createProduct(values, idempotencyKey),
    updateRecord,
    changedResources: ['products'],
    fieldErrorsByCode: {
      product_code_in_use: {productCode: text.productCodeInUse},
    },
    onSaved() {
      showToast({title: text.saved});
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      title={product ? text.editTitle : text.newTitle}
      recordForm={recordForm}
      saveLabel={text.save}>
      {product?.active === false && <InactiveProductBanner product={product} />}
      <ProductFields
        form={recordForm.form}
        hasOrderLines={product?.hasOrderLines}
      />
      {product && (
        <DeleteProductAction
          product={product}
          onDeleted={() => recordForm.closeForm(navigation.goBack)}
        />
      )}
    </FormScreen>
  );
}
