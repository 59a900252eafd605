// This directory runs inside the page: captureScene.ts bundles it into the global `inPage`.
export { auditPage } from './auditPage';
export { emulateNativeText } from './emulateNativeText';
export { waitForIdle } from './waitForIdle';
