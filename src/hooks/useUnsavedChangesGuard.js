import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useState} from 'react';

/** Holds back any action that would close the screen. Returns the props of `UnsavedChangesDialog`. */
export function useUnsavedChangesGuard(hasUnsavedChanges) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(hasUnsavedChanges, ({data}) =>
    setBlockedAction(data.action),
  );

  return {
    isVisible: blockedAction !== null,
    onCancel: () => setBlockedAction(null),
    onDiscard() {
      setBlockedAction(null);
      navigation.dispatch(blockedAction);
    },
  };
}
