import {AlertBanner} from '../../components/AlertBanner/AlertBanner';
import {strings} from '../../constants/strings';
import {truncateText} from '../../utils/truncateText';

const {outliers} = strings.planner;

export function OutlierBanner({outlierStops}) {
  return (
    outlierStops.length > 0 && (
      <AlertBanner
        tone="warning"
        icon="map-marker-distance"
        title={outliers.title(outlierStops.length)}
        message={outliers.message(
          outlierStops.map(stop => truncateText(stop.name)),
        )}
      />
    )
  );
}
