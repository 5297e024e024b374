import {observer} from 'mobx-react-lite';
import {useState} from 'react';

import {ConfirmationDialog} from '../../components/ConfirmationDialog/ConfirmationDialog';
import {ThemedButton} from '../../components/ThemedButton/ThemedButton';
import {PERMISSIONS} from '../../constants/permissions';
import {strings} from '../../constants/strings';
import {useSession} from '../../hooks/useSession';
import {useWriteAction} from '../../hooks/useWriteAction';
import {showToast} from '../../utils/showToast';

const {removal} = strings.products;

/** Renders nothing without products.delete, or when a delete would change nothing. */
export const DeleteProductAction = observer(function DeleteProductAction({
  product,
  onDeleted,
}) {
  const session = useSession();
  const [isConfirming, setIsConfirming] = useState(false);
  const {runAction, isRunning} = useWriteAction({
    sendRequest: api =>
      api.products
        .deleteProduct(product.id)
        .finally(() => setIsConfirming(false)),
    changedResources: ['products'],
    // An order placed since the dialog opened changes the outcome.
    onSuccess({outcome}) {
      showToast(removal[outcome].toast);
      onDeleted();
    },
  });

  const isRemovable = product.active || !product.hasOrderLines;
  if (!isRemovable || !session.hasPermission(PERMISSIONS.productsDelete)) {
    return null;
  }
  const dialog = product.hasOrderLines ? removal.deactivated : removal.deleted;

  return (
    <>
      <ThemedButton
        variant="outlined"
        tone="error"
        icon="trash-can-outline"
        label={removal.action}
        isDisabled={session.isOffline}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmationDialog
        isVisible={isConfirming}
        icon={product.hasOrderLines ? 'tag-off-outline' : 'trash-can-outline'}
        tone="error"
        title={dialog.title(product.name)}
        message={dialog.message}
        confirmLabel={dialog.confirm}
        isLoading={isRunning}
        onConfirm={() => runAction()}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
});
