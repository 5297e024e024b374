import {useState} from 'react';

import {useWriteAction} from './useWriteAction';

/**
 * A `useWriteAction` that asks first. `dialogProps` go to a `ConfirmationDialog`,
 * which closes when the request ends, before `onSuccess` can navigate.
 */
export function useConfirmedAction({sendRequest, ...writeOptions}) {
  const [isVisible, setIsVisible] = useState(false);
  const closeDialog = () => setIsVisible(false);
  const {runAction, isRunning} = useWriteAction({
    ...writeOptions,
    sendRequest: api => sendRequest(api).finally(closeDialog),
  });

  return {
    openDialog: () => setIsVisible(true),
    dialogProps: {
      isVisible,
      isLoading: isRunning,
      onCancel: closeDialog,
      onConfirm: () => runAction(),
    },
  };
}
