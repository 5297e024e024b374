import {optimizeFleet} from './optimize-fleet.js';

export default function runFleetTask({
  fleetRequest,
  searchOptions,
  cancellationFlag,
}) {
  return optimizeFleet(fleetRequest, {
    ...searchOptions,
    isCancelled: () => Atomics.load(cancellationFlag, 0) === 1,
  });
}
