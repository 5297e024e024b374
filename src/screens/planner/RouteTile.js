import {observer} from 'mobx-react-lite';

import {IconTile} from '../../components/IconTile/IconTile';
import {getRouteAppearance} from './routeAppearance';

/** A route's colour, with its letter or else its driver's initials. */
export const RouteTile = observer(function RouteTile({draft, routeIndex}) {
  const {color, label} = getRouteAppearance(routeIndex, draft.routes.length);
  const {displayName} = draft.routes[routeIndex].driver;
  return <IconTile fillColor={color} text={label} name={displayName} />;
});
