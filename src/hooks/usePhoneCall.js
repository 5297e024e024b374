import {strings} from '../constants/strings';
import {buildPhoneUrl} from '../utils/buildPhoneUrl';
import {useUrlOpener} from './useUrlOpener';

/** Returns `callPhone(phone)`, which opens the dialer with a buyer's phone number. */
export function usePhoneCall() {
  const openUrl = useUrlOpener();
  return phone =>
    openUrl(buildPhoneUrl(phone), strings.navigationApps.noPhoneApp(phone));
}
