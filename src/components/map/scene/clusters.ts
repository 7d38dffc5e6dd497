import Supercluster from 'supercluster';
import type { LatLng } from '@standmark/domain';
import { worldPx } from './viewport';

/** The width of a cluster's mark, in px. */
export const CLUSTER_PX = 40;

/**
 * Gathers items that lie within `radiusPx` of each other, and from further off if that is what it
 * takes to leave at most `most` groups.
 */
export function clustered<Item extends { position: LatLng }>(
  items: readonly Item[],
  { zoom, radiusPx, most }: { zoom: number; radiusPx: number; most: number },
): { position: LatLng; members: Item[] }[] {
  if (items.length <= (radiusPx === 0 ? most : 1)) {
    return items.map((item) => ({ position: item.position, members: [item] }));
  }
  // One level for the items in view costs far less than an index of every level for all of them.
  const radius = Math.max(radiusPx, CLUSTER_PX);
  const index = new Supercluster<{ item: Item }>({ maxZoom: 0, extent: worldPx(zoom), radius });
  index.load(
    items.map((item) => ({
      type: 'Feature',
      properties: { item },
      geometry: { type: 'Point', coordinates: [item.position.lng, item.position.lat] },
    })),
  );
  const groups = index.getClusters([-180, -90, 180, 90], 0);
  if (groups.length > most) {
    // Widening in fixed steps keeps the clusters from regrouping at every pan.
    const wider = radius * Math.SQRT2 ** Math.ceil(Math.log2(groups.length / most));
    return clustered(items, { zoom, most, radiusPx: wider });
  }
  const gathered = groups.map(({ properties, geometry }) => {
    const [lng = 0, lat = 0] = geometry.coordinates;
    const members =
      'cluster_id' in properties
        ? index.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties.item)
        : [properties.item];
    return { position: { lat, lng }, members };
  });
  if (gathered.length === items.length) return gathered;
  // A group stands at its members' centre, which may have brought it onto another.
  return clustered(gathered, { zoom, most, radiusPx: radius }).map(({ position, members }) => ({
    position,
    members: members.flatMap((group) => group.members),
  }));
}
