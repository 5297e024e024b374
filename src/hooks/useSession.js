import {createContext, useContext} from 'react';

export const SessionContext = createContext(null);

/** Returns the `SessionStore`. A component that reads its state is an `observer`. */
export function useSession() {
  return useContext(SessionContext);
}
