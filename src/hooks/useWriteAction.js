import {getEnv} from 'mobx-state-tree';
import {useRef, useState} from 'react';

import {describeError} from '../utils/describeError';
import {showToast} from '../utils/showToast';
import {useSession} from './useSession';

/**
 * Wraps a request that the user starts. A call made while one runs is ignored,
 * so a double tap sends one request.
 *
 * @param {object} options
 * @param {(api: object, ...args) => Promise} options.sendRequest
 * @param {string[]} [options.changedResources] Pulled into the cache after success.
 * @param {(result: unknown, ...args) => void} [options.onSuccess]
 * @param {(error: Error, ...args) => void} [options.onError] Replaces the error toast.
 * @param {Record<string, string>} [options.messagesByCode] Text of the error toast.
 * @returns {{runAction: (...args) => Promise<void>, isRunning: boolean}}
 */
export function useWriteAction({
  sendRequest,
  changedResources = [],
  onSuccess,
  messagesByCode,
  onError = error =>
    showToast({type: 'error', title: describeError(error, messagesByCode)}),
}) {
  const session = useSession();
  const [isRunning, setIsRunning] = useState(false);
  // State changes on the next render, too late for a second tap in the same frame.
  const isRunningRef = useRef(false);

  async function runAction(...args) {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      const result = await sendRequest(getEnv(session).api, ...args);
      onSuccess?.(result, ...args);
      session.handleWrite(changedResources);
    } catch (error) {
      if (session.isActive) {
        onError(error, ...args);
      }
      // A conflict or a missing record means that the screen is out of date.
      if (error.status === 409 || error.status === 404) {
        session.handleWrite(changedResources);
      }
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return {runAction, isRunning};
}
