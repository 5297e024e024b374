import {strings} from '../../constants/strings';

/** "Closed", or "Closed: back at noon" when the stop's failure has a note. */
export function describeFailure({failureReason, failureNote}) {
  const reason = strings.routes.failure.reasons[failureReason];
  return failureNote ? `${reason}: ${failureNote}` : reason;
}
