import {observer} from 'mobx-react-lite';

import {DeleteRecordButton} from '../../components/DeleteRecordButton/DeleteRecordButton';
import {PERMISSIONS} from '../../constants/permissions';
import {strings} from '../../constants/strings';
import {useSession} from '../../hooks/useSession';
import {showToast} from '../../utils/showToast';
import {truncateText} from '../../utils/truncateText';

const {removal} = strings.products;

function describeRemoval(product) {
  const name = truncateText(product.name);
  const {deleted, deactivated} = removal;
  return product.hasOrderLines
    ? {
        icon: 'tag-off-outline',
        title: deactivated.title,
        message: deactivated.message(name),
        confirmLabel: deactivated.confirm,
      }
    : {title: deleted.title, message: deleted.message(name)};
}

/** Renders nothing without products.delete, or when a delete would change nothing. */
export const DeleteProductAction = observer(function DeleteProductAction({
  product,
  onDeleted,
}) {
  const canDelete = useSession().hasPermission(PERMISSIONS.productsDelete);
  const isRemovable = product.active || !product.hasOrderLines;
  if (!canDelete || !isRemovable) {
    return null;
  }

  return (
    <DeleteRecordButton
      label={removal.action}
      confirmation={describeRemoval(product)}
      sendRequest={api => api.products.deleteProduct(product.id)}
      changedResources={['products']}
      // An order placed since the dialog opened changes the outcome.
      onSuccess={({outcome}) => {
        showToast(removal[outcome].toast);
        onDeleted();
      }}
    />
  );
});
