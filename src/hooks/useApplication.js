import {createContext, useContext} from 'react';

export const ApplicationContext = createContext(null);

/** Returns the `ApplicationStore`. */
export function useApplication() {
  return useContext(ApplicationContext);
}
