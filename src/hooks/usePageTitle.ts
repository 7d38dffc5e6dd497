/** A phone's screens have no page title. */
export const usePageTitle: (title: string | undefined) => void = () => {};
