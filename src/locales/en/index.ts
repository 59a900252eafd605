import auth from './auth.json';
import chat from './chat.json';
import children from './children.json';
import common from './common.json';
import content from './content.json';
import diapers from './diapers.json';
import failure from './failure.json';
import home from './home.json';
import legal from './legal.json';
import log from './log.json';
import map from './map.json';
import notifications from './notifications.json';
import orders from './orders.json';
import points from './points.json';
import prefectures from './prefectures.json';
import rewards from './rewards.json';
import scan from './scan.json';
import settings from './settings.json';
import sleep from './sleep.json';
import sync from './sync.json';
import timer from './timer.json';
import validation from './validation.json';

export const en = {
  auth,
  chat,
  children,
  common,
  content,
  diapers,
  failure,
  home,
  legal,
  log,
  map,
  notifications,
  orders,
  points,
  prefectures,
  rewards,
  scan,
  settings,
  sleep,
  sync,
  timer,
  validation,
};
