import {FIELD_LIMITS} from '../../../constants/fieldLimits';
import {strings} from '../../../constants/strings';
import {setLineQuantity} from '../../../models/orders/orderLines';
import {showToast} from '../../../utils/showToast';

/** Sets a field that has no input of its own, which also clears its error. */
export function setFormValue(form, name, value) {
  form.setValue(name, value, {shouldDirty: true});
  form.clearErrors(name);
}

/** Sets the quantity of the product of `snapshot`; 0 removes its line. */
export function setFormQuantity(form, snapshot, quantity) {
  const lines = setLineQuantity(form.getValues('lines'), snapshot, quantity);
  if (lines.length > FIELD_LIMITS.orderLineCount) {
    showToast({
      type: 'info',
      title: strings.orders.productPicker.lineLimit(
        FIELD_LIMITS.orderLineCount,
      ),
    });
  } else {
    setFormValue(form, 'lines', lines);
  }
}
