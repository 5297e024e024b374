export const maps = {
  marker: {pin: 'Saved location', live: 'Your position', depot: 'Depot'},
  stop: {
    planned: name => `Map pin ${name}`,
    remaining: name => `Map pin ${name}`,
    dragged: name => `Map pin ${name}, being moved`,
    next: name => `Map pin ${name}, next stop`,
    delivered: name => `Map pin ${name}, delivered`,
    failed: name => `Map pin ${name}, couldn’t deliver`,
  },
};
