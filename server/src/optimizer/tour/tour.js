import {DEPOT} from '../distance-matrix.js';
import {NodeQueue} from './node-queue.js';

export const FORWARD = 0;
export const BACKWARD = 1;

/**
 * A cycle through the depot and all stops, as a doubly linked list. Both ends
 * of every new edge enter `changedNodes`, the work queue of local search.
 */
export class Tour {
  /** @param {number[]} stops Every stop once, in visiting order. */
  constructor(stops) {
    this.nodeCount = stops.length + 1;
    this.links = new Int32Array(2 * this.nodeCount);
    this.changedNodes = new NodeQueue(this.nodeCount);
    [DEPOT, ...stops].forEach((node, index) => {
      this.link(node, stops[index] ?? DEPOT, FORWARD);
    });
  }

  getNext(node, direction) {
    return this.links[2 * node + direction];
  }

  getPrevious(node, direction) {
    return this.links[2 * node + 1 - direction];
  }

  /** Makes `to` follow `from` in `direction`. */
  link(from, to, direction) {
    this.links[2 * from + direction] = to;
    this.links[2 * to + 1 - direction] = from;
    this.changedNodes.enqueue(from);
    this.changedNodes.enqueue(to);
  }

  /** Reverses the path from `first` to `last`. The caller relinks both ends. */
  reversePath(first, last, direction) {
    const end = this.getNext(last, direction);
    for (let node = first; node !== end;) {
      const next = this.getNext(node, direction);
      this.links[2 * node + direction] = this.getPrevious(node, direction);
      this.links[2 * node + 1 - direction] = next;
      node = next;
    }
  }

  copyFrom(tour) {
    this.links.set(tour.links);
  }

  listStops() {
    const stops = [];
    let node = this.getNext(DEPOT, FORWARD);
    while (node !== DEPOT) {
      stops.push(node);
      node = this.getNext(node, FORWARD);
    }
    return stops;
  }
}
