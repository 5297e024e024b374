import {useState} from 'react';

import {useWriteAction} from '../../hooks/useWriteAction';

/**
 * A `useWriteAction` that asks first. `dialogProps` go to a `ConfirmationDialog`,
 * which closes when the request ends.
 */
export function useConfirmedAction(writeOptions) {
  const [isVisible, setIsVisible] = useState(false);
  const {runAction, isRunning} = useWriteAction(writeOptions);

  return {
    openDialog: () => setIsVisible(true),
    dialogProps: {
      isVisible,
      isLoading: isRunning,
      onCancel: () => setIsVisible(false),
      async onConfirm() {
        await runAction();
        setIsVisible(false);
      },
    },
  };
}
