/** The node at which every route starts and ends. Stops are the nodes from 1. */
export const DEPOT = 0;

/**
 * Symmetric distances between nodes. They are integers, so gains are exact and
 * local search cannot cycle on a rounding error.
 */
export class DistanceMatrix {
  /**
   * @param {number} nodeCount
   * @param {(from: number, to: number) => number} calculateDistance Called once per pair.
   */
  constructor(nodeCount, calculateDistance) {
    this.nodeCount = nodeCount;
    this.distances = new Int32Array(nodeCount * nodeCount);
    for (let from = 0; from < nodeCount; from++) {
      for (let to = from + 1; to < nodeCount; to++) {
        const distance = calculateDistance(from, to);
        this.distances[from * nodeCount + to] = distance;
        this.distances[to * nodeCount + from] = distance;
      }
    }
  }

  get(from, to) {
    return this.distances[from * this.nodeCount + to];
  }

  listStops() {
    return Array.from({length: this.nodeCount - 1}, (_, index) => index + 1);
  }

  /** The length of the round trip from the depot through `stops`. */
  calculateRouteLength(stops) {
    let length = 0;
    let previous = DEPOT;
    for (const stop of stops) {
      length += this.get(previous, stop);
      previous = stop;
    }
    return length + this.get(previous, DEPOT);
  }

  /** For each node, all other nodes by ascending distance. */
  buildNeighborLists() {
    const nodes = [DEPOT, ...this.listStops()];
    return nodes.map(node =>
      nodes
        .filter(other => other !== node)
        .sort((left, right) => this.get(node, left) - this.get(node, right)),
    );
  }
}
