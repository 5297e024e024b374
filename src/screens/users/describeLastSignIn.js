import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';

import {strings} from '../../constants/strings';
import {formatDay, formatTime} from '../../utils/formatDates';

const {status} = strings.users;

export function describeLastSignIn({lastSignInAt}, nowMs) {
  if (lastSignInAt === null) {
    return status.neverSignedIn;
  }
  switch (differenceInCalendarDays(nowMs, lastSignInAt)) {
    case 0:
      return status.signedInToday(formatTime(lastSignInAt));
    case 1:
      return status.signedInYesterday;
    default:
      return status.signedInOn(formatDay(lastSignInAt, nowMs));
  }
}
