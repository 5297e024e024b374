import {strings} from '../../constants/strings';
import {OptionSheet} from '../OptionSheet/OptionSheet';

const {mapApp, mapAppSubtitle, names, routesAndStops, stopsOnly} =
  strings.navigationApps;

const ICONS = {googleMaps: 'google-maps', appleMaps: 'apple', waze: 'waze'};

/** `selection` and `onChoose` come from `useMapAppSelection`. Other props go to `OptionSheet`. */
export function MapAppSheet({selection, onChoose, ...sheetProps}) {
  if (!selection) {
    return null;
  }
  const {mapApps, pointApp} = selection;

  function handleSelect(mapAppId) {
    const {supportsRoutes} = mapApps.find(({id}) => id === mapAppId);
    onChoose(mapAppId, supportsRoutes ? ['point', 'route'] : ['point']);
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
