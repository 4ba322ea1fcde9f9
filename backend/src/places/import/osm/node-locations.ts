import type { Coordinates } from '@daybyday/core';

/** A list of ids outside the JavaScript heap, where millions would multiply the memory in use. */
export class NodeIdList {
  private ids = new Float64Array(1_024);
  private count = 0;

  addIds(nodeIds: number[]): void {
    if (this.count + nodeIds.length > this.ids.length) {
      const largerIds = new Float64Array(2 * (this.count + nodeIds.length));
      largerIds.set(this.ids);
      this.ids = largerIds;
    }
    this.ids.set(nodeIds, this.count);
    this.count += nodeIds.length;
  }

  sortIds(): Float64Array {
    return this.ids.subarray(0, this.count).sort();
  }
}

/** The coordinates of chosen OpenStreetMap nodes, to about a metre, in 16 bytes a node. */
export class NodeLocations {
  private readonly sortedIds: Float64Array;
  private readonly latitudes: Float32Array;
  private readonly longitudes: Float32Array;

  constructor(nodeIds: NodeIdList) {
    this.sortedIds = nodeIds.sortIds();
    this.latitudes = new Float32Array(this.sortedIds.length).fill(NaN);
    this.longitudes = new Float32Array(this.sortedIds.length);
  }

  /** Ignores a node that was not chosen. */
  setLocation(nodeId: number, lat: number, lng: number): void {
    const index = this.findIndex(nodeId);
    if (index >= 0) {
      this.latitudes[index] = lat;
      this.longitudes[index] = lng;
    }
  }

  /** Returns the centre of the nodes' bounding box, or null if the extract has none of them. */
  findCenter(nodeIds: number[]): Coordinates | null {
    const indexes = nodeIds
      .map((nodeId) => this.findIndex(nodeId))
      .filter((index) => index >= 0 && !Number.isNaN(this.latitudes[index]));
    if (indexes.length === 0) {
      return null;
    }
    const longitudes = indexes.map((index) => this.longitudes[index]);
    return {
      lat: computeMidpoint(indexes.map((index) => this.latitudes[index])),
      // An area that crosses the antimeridian is located on one side of it.
      lng: computeMidpoint(longitudes.filter((lng) => Math.abs(lng - longitudes[0]) < 180)),
    };
  }

  private findIndex(nodeId: number): number {
    let low = 0;
    let high = this.sortedIds.length;
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (this.sortedIds[middle] < nodeId) {
        low = middle + 1;
      } else {
        high = middle;
      }
    }
    return this.sortedIds[low] === nodeId ? low : -1;
  }
}

function computeMidpoint(degrees: number[]): number {
  return Number(((Math.min(...degrees) + Math.max(...degrees)) / 2).toFixed(6));
}
