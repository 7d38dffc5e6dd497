/** A phone's screen reader moves to a new screen by itself. */
export function useFocusOnOpening(_isWanted: boolean): object | undefined {
  return undefined;
}
