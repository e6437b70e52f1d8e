import { childScenes } from './childScenes';
import { custodyScenes } from './custodyScenes';
import { eventScenes } from './eventScenes';
import { expenseScenes } from './expenseScenes';
import { messageScenes } from './messageScenes';
import { photoScenes } from './photoScenes';
import { recordScenes } from './recordScenes';
import { settingsScenes } from './settingsScenes';
import { stateScenes } from './stateScenes';

export const scenes = [
  ...custodyScenes,
  ...settingsScenes,
  ...eventScenes,
  ...messageScenes,
  ...expenseScenes,
  ...photoScenes,
  ...childScenes,
  ...recordScenes,
  ...stateScenes,
];
