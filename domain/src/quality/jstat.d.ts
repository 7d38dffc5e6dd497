// jStat 1 ships no types. It is kept because it adds a third of version 2's size to the app.
declare module 'jstat' {
  const jStat: { studentt: { inv(probability: number, degreesOfFreedom: number): number } };
  export default jStat;
}
