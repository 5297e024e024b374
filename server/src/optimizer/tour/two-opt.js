/**
 * 2-opt: replaces the edges node-next and neighbor-neighborNext with
 * node-neighbor and next-neighborNext, which reverses the path between them.
 *
 * Applies the first improving move and returns its gain, or 0 without one.
 */
export function applyTwoOpt({matrix, neighborLists}, tour, node, direction) {
  const next = tour.getNext(node, direction);
  const removedLength = matrix.get(node, next);

  for (const neighbor of neighborLists[node]) {
    // An improving move shortens the edge at one of its nodes and is found from there.
    const partialGain = removedLength - matrix.get(node, neighbor);
    if (partialGain <= 0) {
      break;
    }
    const neighborNext = tour.getNext(neighbor, direction);
    const gain =
      partialGain +
      matrix.get(neighbor, neighborNext) -
      matrix.get(next, neighborNext);
    if (gain > 0) {
      tour.reversePath(next, neighbor, direction);
      tour.link(node, neighbor, direction);
      tour.link(next, neighborNext, direction);
      return gain;
    }
  }
  return 0;
}
