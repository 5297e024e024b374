import {AlertBanner} from '../../components/AlertBanner/AlertBanner';
import {strings} from '../../constants/strings';
import {formatCalendarDate} from '../../utils/formatDates';

const text = strings.users.openRoutes;

/** Names the routes that a change leaves without a driver, if there are any. */
export function OpenRoutesBanner({routes}) {
  if (routes.length === 0) {
    return null;
  }
  const lines = routes.map(({date, stopCount}) =>
    text.route(formatCalendarDate(date), stopCount),
  );
  return (
    <AlertBanner
      tone="warning"
      icon="map-outline"
      title={text.title(routes.length)}
      message={lines.join('\n')}
    />
  );
}
