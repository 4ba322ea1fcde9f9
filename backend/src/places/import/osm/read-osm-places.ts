import { statSync } from 'node:fs';
import type { OSMOptions } from 'osm-pbf-parser-node';
import type { ReportShare } from '../../parsing/read-text.ts';
import type { PlaceRecord } from '../../storage/place-record.ts';
import { NodeIdList, NodeLocations } from './node-locations.ts';
import { readOsmBlocks, type OsmElement, type OsmRelation } from './osm-elements.ts';
import { describeOsmPlace } from './osm-tags.ts';

const PASS_COUNT = 4;
/** The nodes of a way, or the members of a relation, that are enough to find its centre. */
const SAMPLE_SIZE = 8;

type Blocks = AsyncIterable<OsmElement[]>;

/** The nodes that locate the places mapped as ways or relations. */
interface Outlines {
  nodeIds: NodeIdList;
  nodeIdsByMemberWayId: Map<number, number[]>;
}

function sampleIds(ids: number[]): number[] {
  const step = Math.ceil(ids.length / SAMPLE_SIZE);
  return ids.filter((_, index) => index % step === 0);
}

function sampleMemberIds({ members }: OsmRelation, type: OsmElement['type']): number[] {
  const outerMembers = members.filter((member) => member.type === type && member.role !== 'inner');
  return sampleIds(outerMembers.map((member) => member.ref));
}

function listOutlineNodeIds(element: OsmElement, outlines: Outlines): number[] {
  if (element.type !== 'relation') {
    return element.type === 'way' ? sampleIds(element.refs) : [];
  }
  return sampleMemberIds(element, 'way')
    .flatMap((wayId) => outlines.nodeIdsByMemberWayId.get(wayId) ?? [])
    .concat(sampleMemberIds(element, 'node'));
}

function addOutline(element: OsmElement, outlines: Outlines): void {
  outlines.nodeIds.addIds(listOutlineNodeIds(element, outlines));
  for (const wayId of element.type === 'relation' ? sampleMemberIds(element, 'way') : []) {
    outlines.nodeIdsByMemberWayId.set(wayId, []);
  }
}

/** Yields the places that are nodes, and adds the other places to `outlines`. */
async function* readNodePlaces(blocks: Blocks, outlines: Outlines): AsyncGenerator<PlaceRecord> {
  for await (const block of blocks) {
    for (const element of block) {
      const place = describeOsmPlace(element);
      if (place && element.type === 'node') {
        yield { ...place, lat: element.lat, lng: element.lon };
      } else if (place) {
        addOutline(element, outlines);
      }
    }
  }
}

async function readMemberWays(blocks: Blocks, outlines: Outlines): Promise<void> {
  for await (const block of blocks) {
    for (const element of block) {
      if (element.type === 'way' && outlines.nodeIdsByMemberWayId.has(element.id)) {
        outlines.nodeIdsByMemberWayId.set(element.id, sampleIds(element.refs));
        addOutline(element, outlines);
      }
    }
  }
}

async function readLocations(blocks: Blocks, outlines: Outlines): Promise<NodeLocations> {
  const locations = new NodeLocations(outlines.nodeIds);
  for await (const block of blocks) {
    for (const element of block) {
      if (element.type === 'node') {
        locations.setLocation(element.id, element.lat, element.lon);
      }
    }
  }
  return locations;
}

/**
 * Streams the travel-related places of an `.osm.pbf` extract. A relation refers to ways and a way to
 * nodes, so the file is read several times and only the ids of those few are kept in memory.
 */
export async function* readOsmPlaces(
  filePath: string,
  reportShare: ReportShare,
): AsyncGenerator<PlaceRecord> {
  const { size } = statSync(filePath);
  const readPass = (passNumber: number, withTags: OSMOptions['withTags']): Blocks =>
    readOsmBlocks(filePath, withTags, (byteCount) =>
      reportShare((passNumber - 1 + byteCount / size) / PASS_COUNT),
    );
  const outlines: Outlines = { nodeIds: new NodeIdList(), nodeIdsByMemberWayId: new Map() };
  yield* readNodePlaces(readPass(1, true), outlines);
  await readMemberWays(readPass(2, false), outlines);
  const locations = await readLocations(readPass(3, false), outlines);
  for await (const block of readPass(4, { node: false })) {
    for (const element of block) {
      const place = describeOsmPlace(element);
      const center = place && locations.findCenter(listOutlineNodeIds(element, outlines));
      if (center) {
        yield { ...place, ...center };
      }
    }
  }
}
