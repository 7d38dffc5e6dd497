/** A phone app is not served from an address. */
export const pageOrigin: string | undefined = undefined;
