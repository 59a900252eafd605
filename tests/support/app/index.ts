export { screen, waitFor, within } from '@testing-library/react-native';

export { chooseDate } from './datePicker';
export { createDevice } from './device';
export * from './flows';
export * from './interactions';
export { createMemberWithOrder, createTemporaryPrize } from './prizes';
export { renderApp, restartApp } from './renderApp';
