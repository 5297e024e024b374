import {act, renderHook} from '@testing-library/react-native';
import times from 'lodash/times';
import {useForm} from 'react-hook-form';

import {FIELD_LIMITS} from '../../../constants/fieldLimits';
import {setFormQuantity} from './formValues';

test.each([
  [FIELD_LIMITS.orderLineCount - 1, true],
  [FIELD_LIMITS.orderLineCount, false],
])('an order of %i lines takes another product: %s', (lineCount, expected) => {
  const lines = times(lineCount, index => ({
    productId: `product-${index}`,
    quantity: 1,
  }));
  const form = renderHook(() => useForm({defaultValues: {lines}})).result
    .current;

  act(() => setFormQuantity(form, {productId: 'extra'}, 1));

  expect(form.getValues('lines').some(line => line.productId === 'extra')).toBe(
    expected,
  );
});
