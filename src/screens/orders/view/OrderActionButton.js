import {observer} from 'mobx-react-lite';
import {useState} from 'react';

import {ConfirmationDialog} from '../../../components/ConfirmationDialog/ConfirmationDialog';
import {ThemedButton} from '../../../components/ThemedButton/ThemedButton';
import {strings} from '../../../constants/strings';
import {useSession} from '../../../hooks/useSession';
import {useWriteAction} from '../../../hooks/useWriteAction';

/**
 * A button that changes an order on the server. Other props go to `ThemedButton`.
 *
 * @param {object} props
 * @param {(api: object) => Promise} props.sendRequest
 * @param {(result: unknown) => void} props.onSuccess
 * @param {object} [props.confirmation] Props of a `ConfirmationDialog` that comes first.
 */
export const OrderActionButton = observer(function OrderActionButton({
  sendRequest,
  onSuccess,
  confirmation,
  ...buttonProps
}) {
  const {isOffline} = useSession();
  const [isConfirming, setIsConfirming] = useState(false);
  const {runAction, isRunning} = useWriteAction({
    sendRequest,
    changedResources: ['orders', 'routes'],
    messagesByCode: strings.orders.view.errors,
    onSuccess,
  });

  function confirmAction() {
    setIsConfirming(false);
    runAction();
  }

  return (
    <>
      <ThemedButton
        isLoading={isRunning}
        isDisabled={isOffline}
        onPress={() => (confirmation ? setIsConfirming(true) : runAction())}
        {...buttonProps}
      />
      <ConfirmationDialog
        isVisible={isConfirming}
        onConfirm={confirmAction}
        onCancel={() => setIsConfirming(false)}
        {...confirmation}
      />
    </>
  );
});
