export { assignFields, suggestedDates } from './assigning';
export { amountOfWork, assumedPerHa, durationOf, outputOf, outputUnitsOf } from './durations';
export * from './flags';
export * from './moves';
export * from './planChange';
export * from './sequence';
export * from './work';
export { defaultWorkdays, isWorkday, nearestWorkday, workdaysIn } from './workdays';
