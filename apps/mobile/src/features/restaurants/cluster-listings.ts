import type { Coordinates } from '@campus/domain/geography';
import type { RestaurantListing } from '@campus/domain/restaurants/restaurant-listings';
import Supercluster from 'supercluster';

import { MAX_MAP_ZOOM, type MapCamera } from '../../platform/map/map-view';

const CLUSTER_RADIUS_POINTS = 42;
const TILE_SIZE_POINTS = 512;
// About one screen beyond each edge, so that panning rarely reveals an area without markers.
const VISIBLE_RADIUS_POINTS = 1200;

export type ClusterIndex = Supercluster<RestaurantListing>;

export type MapItem =
  | { kind: 'restaurant'; listing: RestaurantListing }
  | { kind: 'cluster'; id: string; coordinates: Coordinates; count: number; expansionZoom: number };

export function createClusterIndex(listings: readonly RestaurantListing[]): ClusterIndex {
  return new Supercluster<RestaurantListing>({
    radius: CLUSTER_RADIUS_POINTS,
    extent: TILE_SIZE_POINTS,
    maxZoom: MAX_MAP_ZOOM - 1,
  }).load(
    listings.map((listing) => ({
      type: 'Feature',
      properties: listing,
      geometry: { type: 'Point', coordinates: [listing.restaurant.lng, listing.restaurant.lat] },
    })),
  );
}

/** Omits what is far from `camera`: each marker is a native view that moves on every frame. */
export function listMapItems(index: ClusterIndex, { center, zoom }: MapCamera): MapItem[] {
  const radiusDegrees = (360 * VISIBLE_RADIUS_POINTS) / (TILE_SIZE_POINTS * 2 ** zoom);
  const features = index.getClusters(
    [
      center.lng - radiusDegrees,
      center.lat - radiusDegrees,
      center.lng + radiusDegrees,
      center.lat + radiusDegrees,
    ],
    Math.round(zoom),
  );
  return features.map(({ properties, geometry }) => {
    if (!('cluster' in properties)) return { kind: 'restaurant', listing: properties };
    const [lng = 0, lat = 0] = geometry.coordinates;
    return {
      kind: 'cluster',
      id: `cluster:${lat},${lng}`,
      coordinates: { lat, lng },
      count: properties.point_count,
      expansionZoom: index.getClusterExpansionZoom(properties.cluster_id),
    };
  });
}
