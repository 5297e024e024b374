import {createContext, useContext, useEffect} from 'react';

/** The setter of `ToastHost`'s count of bottom controls. */
export const BottomControlCountContext = createContext(() => {});

/** Keeps toasts above the caller, a control at the bottom of the window, while `isActive`. */
export function useToastClearance(isActive) {
  const setControlCount = useContext(BottomControlCountContext);

  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    setControlCount(count => count + 1);
    return () => setControlCount(count => count - 1);
  }, [isActive, setControlCount]);
}
