import {OptionSheet} from '../../../components/OptionSheet/OptionSheet';
import {strings} from '../../../constants/strings';

const {mapApp, mapAppSubtitle, names, routesAndStops, stopsOnly} =
  strings.navigationApps;

const ICONS = {googleMaps: 'google-maps', appleMaps: 'apple', waze: 'waze'};

export function MapAppSheet({
  routeNavigation: {selection, chooseMapApp},
  ...sheetProps
}) {
  if (!selection) {
    return null;
  }
  const {mapApps, pointApp} = selection;

  function handleSelect(mapAppId) {
    const {supportsRoutes} = mapApps.find(({id}) => id === mapAppId);
    chooseMapApp(mapAppId, supportsRoutes ? ['point', 'route'] : ['point']);
  }

  return (
    <OptionSheet
      {...sheetProps}
      title={mapApp}
      subtitle={mapAppSubtitle}
      options={mapApps.map(({id, supportsRoutes}) => ({
        value: id,
        icon: ICONS[id],
        label: names[id],
        support: supportsRoutes ? routesAndStops : stopsOnly,
      }))}
      value={pointApp.id}
      onSelect={handleSelect}
    />
  );
}
