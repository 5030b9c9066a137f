import type { Scenes } from '../scene';
import { assistantScenes } from './assistant';
import { composeScenes } from './compose';
import { dayScenes } from './day';
import { homeScenes } from './home';
import { onboardingScenes } from './onboarding';
import { queryStateScenes } from './queryStates';
import { settingsScenes } from './settings';
import { threadScenes } from './thread';

export const scenes: Scenes = {
  ...homeScenes,
  ...threadScenes,
  ...dayScenes,
  ...assistantScenes,
  ...composeScenes,
  ...onboardingScenes,
  ...settingsScenes,
  ...queryStateScenes,
};
