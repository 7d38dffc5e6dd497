import type { Services } from '@services/services';

let provided: Services | undefined;

export function provideServices(given: Services) {
  provided = given;
}

/** The services that the entry point handed in. */
export function services() {
  if (!provided) throw new Error('The app was started without its services');
  return provided;
}

export const newId = () => services().newId();
