import {useEffect, useState} from 'react';

const DEBOUNCE_DELAY_MS = 150;

/** Returns the props of a `SearchField`, and `q`: its trimmed text once typing pauses. */
export function useSearchText() {
  const [value, onChangeText] = useState('');
  const [q, setQ] = useState('');

  useEffect(() => {
    const timerId = setTimeout(() => setQ(value.trim()), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timerId);
  }, [value]);

  return {q, searchFieldProps: {value, onChangeText}};
}
