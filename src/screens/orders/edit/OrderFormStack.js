import {createNativeStackNavigator} from '@react-navigation/native-stack';

import {strings} from '../../../constants/strings';
import {BuyerPickerStep} from './BuyerPickerStep';
import {OrderFieldsStep} from './OrderFieldsStep';
import {ORDER_STEPS} from './orderSteps';
import {ProductPickerStep} from './ProductPickerStep';
import {useOrderForm} from './useOrderForm';

const Stack = createNativeStackNavigator();

/**
 * The form and its pickers. They are a stack of their own, so that they share
 * the input, and going back from a picker asks nothing.
 */
export function OrderFormStack({source, returnedBuyer}) {
  const orderForm = useOrderForm(source);
  const {form} = orderForm.recordForm;
  const {order} = source;
  const title = order
    ? strings.orders.form.editTitle(order.orderNumber)
    : strings.orders.newOrder;

  return (
    <Stack.Navigator screenOptions={{headerShown: false}}>
      <Stack.Screen name={ORDER_STEPS.fields}>
        {() => (
          <OrderFieldsStep
            title={title}
            source={source}
            orderForm={orderForm}
          />
        )}
      </Stack.Screen>
      <Stack.Screen name={ORDER_STEPS.buyerPicker}>
        {() => <BuyerPickerStep form={form} returnedBuyer={returnedBuyer} />}
      </Stack.Screen>
      <Stack.Screen name={ORDER_STEPS.productPicker}>
        {() => (
          <ProductPickerStep
            form={form}
            formTitle={title}
            storedLines={order?.lines}
          />
        )}
      </Stack.Screen>
    </Stack.Navigator>
  );
}
