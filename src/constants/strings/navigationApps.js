import {formatCount} from './formatCount';

const formatRange = (first, last) =>
  first === last ? `Stop ${first}` : `Stops ${first}–${last}`;

export const navigationApps = {
  names: {googleMaps: 'Google Maps', appleMaps: 'Apple Maps', waze: 'Waze'},
  mapApp: 'Map app',
  mapAppSubtitle: 'Opens when you tap Navigate',
  routesAndStops: 'Single stops and whole routes',
  stopsOnly: 'Single stops only',
  choiceNotSaved: 'Couldn’t save your choice. Please try again.',

  open: 'Open in navigation',
  summary: (stopCount, deliveredCount) =>
    `${formatCount(stopCount, 'stop')} · ${deliveredCount} delivered`,
  remaining: 'Remaining stops from here',
  remainingHint(remainingCount, openedCount) {
    const left = `${formatCount(remainingCount, 'stop is', 'stops are')} left.`;
    if (openedCount === remainingCount) {
      return left;
    }
    return `${left} Opens the next ${openedCount === 1 ? 'one' : openedCount} first.`;
  },
  wholeRoute: 'Whole route',
  stopLimit: count =>
    count === 1 ? 'One stop at a time' : `Up to ${count} stops at a time`,
  segment: (first, last) =>
    `${formatRange(first, last)}${first === 1 ? ' from the depot' : ''}`,
  segmentDestination: buyerName => `To ${buyerName}`,

  noMapApp: {
    title: 'No app could open the directions',
    message: 'Install a map app or a browser, then try again.',
  },
  noPhoneApp: phone => ({
    title: 'This device can’t make calls',
    message: `Dial ${phone} from a phone.`,
  }),
};
