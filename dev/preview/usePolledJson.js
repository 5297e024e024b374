import {useEffect, useState} from 'react';

const POLL_INTERVAL_MS = 3000;

/** Returns the latest JSON at `url`: undefined at first, null while it fails. */
export function usePolledJson(url) {
  const [body, setBody] = useState();

  useEffect(() => {
    async function loadBody() {
      try {
        const response = await fetch(url);
        setBody(response.ok ? await response.json() : null);
      } catch {
        setBody(null);
      }
    }

    loadBody();
    const intervalId = setInterval(loadBody, POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [url]);

  return body;
}
