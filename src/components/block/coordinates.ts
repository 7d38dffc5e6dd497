import type { LatLng } from '@standmark/domain';

/** Five decimals are about a metre. Points in every locale, as maps and GPS units write them. */
export const coordinatesText = ({ lat, lng }: LatLng) => `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
