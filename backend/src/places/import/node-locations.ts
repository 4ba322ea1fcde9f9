import type { Coordinates } from '@daybyday/core';

/** The coordinates of chosen OpenStreetMap nodes, in 24 bytes a node. */
export class NodeLocations {
  private readonly sortedIds: Float64Array;
  private readonly latitudes: Float64Array;
  private readonly longitudes: Float64Array;

  constructor(nodeIds: number[]) {
    this.sortedIds = new Float64Array(nodeIds).sort();
    this.latitudes = new Float64Array(nodeIds.length).fill(NaN);
    this.longitudes = new Float64Array(nodeIds.length);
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
