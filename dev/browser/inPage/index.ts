// This directory runs inside the page: captureScene.ts bundles it into the global `inPage`.
export { auditPage } from './auditPage';
export { scaleText } from './scaleText';
export { waitForIdle } from './waitForIdle';
