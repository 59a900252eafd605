export { getAge, getAgeBand, type AgeBand } from './children/age';
export { parsePhoneNumber, parsePostalCode } from './input/contact';
export { parseSerial } from './points/serial';
