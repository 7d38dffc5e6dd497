/** A phone's screen reader moves to a new screen by itself. */
export const useFocusOnOpening: (isWanted: boolean) => object | undefined = () => undefined;
