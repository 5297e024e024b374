import {BuyerCaptureSheet} from '../../components/BuyerCaptureSheet/BuyerCaptureSheet';
import {MapAppSheet} from '../../components/MapAppSheet/MapAppSheet';
import {CancelRouteDialog} from './CancelRouteDialog';
import {ChangeDriverSheet} from './ChangeDriverSheet';
import {CompleteRouteDialog} from './CompleteRouteDialog';
import {NavigationSheet} from './mapLinks/NavigationSheet';
import {RouteMenuSheet} from './RouteMenuSheet';
import {FailureSheet} from './stopSheet/FailureSheet';
import {StopSheet} from './stopSheet/StopSheet';

/**
 * The sheets and dialogs of Route Detail. At most one is open.
 *
 * @param {object} props
 * @param {?{name: string, buyerId?: string}} props.overlay `buyerId` selects the
 *   stop of 'stop', 'failure' and 'capture'; it outlasts an edit of the route.
 * @param {(overlay: ?object) => void} props.onChange
 */
export function RouteOverlays({
  store,
  route,
  canDrive,
  planChanges,
  routeNavigation,
  overlay,
  onChange,
}) {
  const selectedStop = route.stops.find(
    ({buyerId}) => buyerId === overlay?.buyerId,
  );
  const isStopMissing = Boolean(overlay?.buyerId) && !selectedStop;
  // A closed sheet shows no stop, but its props must still be valid.
  const stop = selectedStop ?? route.stops[0];

  const getOverlayProps = name => ({
    isVisible: overlay?.name === name && !isStopMissing,
    // A slow request must not close an overlay that was opened after it.
    onDismiss: () =>
      onChange(current => (current === overlay ? null : current)),
  });
  const openOverlay = name => onChange({...overlay, name});
  const routeProps = {store, route};

  return (
    <>
      <StopSheet
        {...getOverlayProps('stop')}
        store={store}
        stop={stop}
        planChanges={planChanges}
        canDrive={canDrive}
        onOpenOverlay={openOverlay}
      />
      <FailureSheet
        {...getOverlayProps('failure')}
        {...routeProps}
        stop={stop}
      />
      <BuyerCaptureSheet {...getOverlayProps('capture')} buyer={stop.buyer} />
      <RouteMenuSheet
        {...getOverlayProps('menu')}
        route={route}
        canDrive={canDrive}
        routeNavigation={routeNavigation}
        onOpenOverlay={openOverlay}
      />
      <NavigationSheet
        {...getOverlayProps('navigation')}
        route={route}
        routeNavigation={routeNavigation}
      />
      <MapAppSheet
        {...getOverlayProps('mapApp')}
        selection={routeNavigation.selection}
        onChoose={routeNavigation.chooseMapApp}
      />
      <CompleteRouteDialog {...getOverlayProps('complete')} {...routeProps} />
      <ChangeDriverSheet {...getOverlayProps('driver')} {...routeProps} />
      <CancelRouteDialog {...getOverlayProps('cancel')} route={route} />
    </>
  );
}
