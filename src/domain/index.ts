export { getAge, getAgeBand, type AgeBand } from './children/age';
export { parsePhoneNumber, parsePostalCode } from './input/contact';
export { parseSerial } from './points/serial';
export { parseWeightKg } from './log/amounts';
export type { LogEntry } from './log/schemas';
export { getSleepTotalMs } from './log/sleep';
