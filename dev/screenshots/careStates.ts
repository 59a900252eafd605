import { getTestLogin, type Scene } from '../browser/scenes';
import { createErrorScene, createLoadingScene } from './support/fallbackScenes';

const ROUTES = ['log', 'sleep', 'diapers', 'growth', 'health', 'report', 'export'];

export const scenes: Scene[] = ROUTES.flatMap((name) => {
  const route = { path: `/${name}`, login: getTestLogin('hana') };
  return [createLoadingScene(name, route), createErrorScene(name, route)];
});
