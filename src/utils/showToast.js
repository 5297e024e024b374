import Toast from 'react-native-toast-message';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 7000;

/**
 * @param {object} toast
 * @param {'success' | 'error' | 'info'} [toast.type]
 * @param {string} toast.title
 * @param {string} [toast.message]
 * @param {string} [toast.actionLabel]
 * @param {() => void} [toast.onAction]
 */
export function showToast({type = 'success', title, message, ...action}) {
  Toast.show({
    type,
    text1: title,
    text2: message,
    visibilityTime: action.onAction ? DURATION_WITH_ACTION_MS : DURATION_MS,
    props: action,
  });
}

export function hideToast() {
  Toast.hide();
}
