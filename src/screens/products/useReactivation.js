import {strings} from '../../constants/strings';
import {useWriteAction} from '../../hooks/useWriteAction';
import {showToast} from '../../utils/showToast';

/** Returns the `useWriteAction` that reactivates `product`. */
export function useReactivation(product) {
  return useWriteAction({
    sendRequest: api => api.products.changeProduct(product.id, {active: true}),
    changedResources: ['products'],
    onSuccess: () => showToast({title: strings.products.inactive.reactivated}),
  });
}
