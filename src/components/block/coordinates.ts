import { writeCoordinates, type LatLng } from '@standmark/domain';

/** Five decimals are about a metre. */
export const coordinatesText = (place: LatLng) => writeCoordinates([place], 5);
