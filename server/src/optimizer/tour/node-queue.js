/** A first-in, first-out ring buffer that holds each node at most once. */
export class NodeQueue {
  constructor(nodeCount) {
    this.nodes = new Int32Array(nodeCount);
    this.isQueued = new Uint8Array(nodeCount);
    this.headIndex = 0;
    this.size = 0;
  }

  enqueue(node) {
    if (!this.isQueued[node]) {
      this.isQueued[node] = 1;
      this.nodes[(this.headIndex + this.size) % this.nodes.length] = node;
      this.size++;
    }
  }

  dequeue() {
    const node = this.nodes[this.headIndex];
    this.isQueued[node] = 0;
    this.headIndex = (this.headIndex + 1) % this.nodes.length;
    this.size--;
    return node;
  }
}
