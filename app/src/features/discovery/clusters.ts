import type { ProviderPin } from '@tresse/contract/discovery/schemas';
import type { Point } from '@tresse/contract/places/distance';
import Supercluster from 'supercluster';

/** What the map draws as one pin. */
export interface Cluster extends Point {
  pins: [ProviderPin, ...ProviderPin[]];
  /** They share a point, as homes in one grid cell do, so zooming in would not part them. */
  together: boolean;
}

const CLOSEST_ZOOM = 14;
/** The width of a pin with a usual price, at the usual text size. */
const PIN_ROOM = 60;

/** Indexes the pins once, and gives their clusters at any zoom. */
export function clustersOf(pins: ProviderPin[], pinScale: number): (zoom: number) => Cluster[] {
  const radius = PIN_ROOM * pinScale;
  const index = new Supercluster<ProviderPin>({ radius, maxZoom: CLOSEST_ZOOM }).load(
    pins.map((pin) => ({
      type: 'Feature',
      properties: pin,
      geometry: { type: 'Point', coordinates: [pin.lng, pin.lat] },
    })),
  );
  return (zoom) =>
    index
      .getClusters([-180, -90, 180, 90], Math.min(zoom, CLOSEST_ZOOM))
      .map(({ properties, geometry }) => {
        if (!('cluster' in properties)) {
          return { lat: properties.lat, lng: properties.lng, pins: [properties], together: true };
        }
        const [lng = 0, lat = 0] = geometry.coordinates;
        const leaves = index.getLeaves(properties.cluster_id, Infinity);
        return {
          lat,
          lng,
          pins: leaves.map((leaf) => leaf.properties) as Cluster['pins'],
          together: index.getClusterExpansionZoom(properties.cluster_id) > CLOSEST_ZOOM,
        };
      });
}
