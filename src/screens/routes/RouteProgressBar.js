import {SegmentedProgress} from '../../components/SegmentedProgress/SegmentedProgress';
import {listStopStates} from '../../models/routes/routeProgress';

const SEGMENT_BY_STOP_STATE = {
  planned: 'pending',
  remaining: 'pending',
  next: 'current',
  delivered: 'done',
  failed: 'failed',
};

export function RouteProgressBar({route, style}) {
  const segments = listStopStates(route).map(
    state => SEGMENT_BY_STOP_STATE[state],
  );
  return <SegmentedProgress segments={segments} style={style} />;
}
