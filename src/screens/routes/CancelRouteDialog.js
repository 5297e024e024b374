import {useNavigation} from '@react-navigation/native';

import {ConfirmationDialog} from '../../components/ConfirmationDialog/ConfirmationDialog';
import {strings} from '../../constants/strings';
import {useWriteAction} from '../../hooks/useWriteAction';
import {showToast} from '../../utils/showToast';

const {cancelDialog, cancelErrors, menu, toasts} = strings.routes;

export function CancelRouteDialog({route, isVisible, onDismiss}) {
  const navigation = useNavigation();
  const {runAction, isRunning} = useWriteAction({
    sendRequest: api => api.routes.cancelRoute(route.id).finally(onDismiss),
    changedResources: ['routes', 'orders'],
    messagesByCode: cancelErrors,
    onSuccess() {
      navigation.goBack();
      showToast({title: toasts.cancelled});
    },
  });

  return (
    <ConfirmationDialog
      isVisible={isVisible}
      icon="map-marker-remove-outline"
      tone="error"
      title={cancelDialog.title}
      message={cancelDialog.message(route.orderCount)}
      confirmLabel={menu.cancel}
      cancelLabel={cancelDialog.keep}
      isLoading={isRunning}
      onConfirm={() => runAction()}
      onCancel={onDismiss}
    />
  );
}
