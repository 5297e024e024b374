import {DEPOT} from '../distance-matrix.js';

export const UNASSIGNED = -1;

/**
 * One route per vehicle, possibly empty, in flat arrays that are quick to copy.
 * A route of n stops has them at positions 1 to n and the depot at 0 and n + 1.
 * `totalLength` is always the sum of the routes' lengths.
 */
export class FleetSolution {
  constructor({matrix, vehicleCount, capacity}) {
    this.matrix = matrix;
    this.stride = capacity + 2;
    this.nodes = new Int16Array(vehicleCount * this.stride).fill(DEPOT);
    this.stopCounts = new Int16Array(vehicleCount);
    this.routeIndexByNode = new Int16Array(matrix.nodeCount).fill(UNASSIGNED);
    this.usedRouteCount = 0;
    this.totalLength = 0;
  }

  getNode(routeIndex, position) {
    return this.nodes[routeIndex * this.stride + position];
  }

  findPosition(stop) {
    const offset = this.routeIndexByNode[stop] * this.stride;
    return this.nodes.indexOf(stop, offset) - offset;
  }

  insertStop(routeIndex, position, stop) {
    const offset = routeIndex * this.stride;
    const endPosition = ++this.stopCounts[routeIndex] + 1;
    for (let index = offset + endPosition; index > offset + position; index--) {
      this.nodes[index] = this.nodes[index - 1];
    }
    this.nodes[offset + position] = stop;
    this.routeIndexByNode[stop] = routeIndex;
    this.totalLength += this.calculateDetour(offset + position);
    if (this.stopCounts[routeIndex] === 1) {
      this.usedRouteCount++;
    }
  }

  /** Returns the stop that was at `position`. */
  removeStop(routeIndex, position) {
    const offset = routeIndex * this.stride;
    const stop = this.nodes[offset + position];
    this.totalLength -= this.calculateDetour(offset + position);
    this.routeIndexByNode[stop] = UNASSIGNED;
    const endPosition = --this.stopCounts[routeIndex] + 1;
    for (
      let index = offset + position;
      index <= offset + endPosition;
      index++
    ) {
      this.nodes[index] = this.nodes[index + 1];
    }
    if (this.stopCounts[routeIndex] === 0) {
      this.usedRouteCount--;
    }
    return stop;
  }

  /** The length that the stop at `nodes[index]` adds to its route. */
  calculateDetour(index) {
    const {matrix, nodes} = this;
    return (
      matrix.get(nodes[index], nodes[index - 1]) +
      matrix.get(nodes[index], nodes[index + 1]) -
      matrix.get(nodes[index - 1], nodes[index + 1])
    );
  }

  copyFrom(solution) {
    this.nodes.set(solution.nodes);
    this.stopCounts.set(solution.stopCounts);
    this.routeIndexByNode.set(solution.routeIndexByNode);
    this.usedRouteCount = solution.usedRouteCount;
    this.totalLength = solution.totalLength;
  }

  /** The stops of each route that has any. */
  listRoutes() {
    return Array.from(this.stopCounts, (stopCount, routeIndex) =>
      Array.from({length: stopCount}, (_, index) =>
        this.getNode(routeIndex, index + 1),
      ),
    ).filter(stops => stops.length > 0);
  }
}
