import { Asset } from 'expo-asset';

import type { SceneName } from './scenario';

const SCENE_MODULES: Record<SceneName, number> = {
  sunset: require('../scenes/scene-sunset.jpg'),
  noon: require('../scenes/scene-noon.jpg'),
  desert: require('../scenes/scene-desert.jpg'),
  dusk: require('../scenes/scene-dusk.jpg'),
};

const sceneByName: Partial<Record<SceneName, Promise<ImageBitmap>>> = {};

async function decodeScene(name: SceneName): Promise<ImageBitmap> {
  const response = await fetch(Asset.fromModule(SCENE_MODULES[name]).uri);
  return createImageBitmap(await response.blob());
}

export function loadScene(name: SceneName): Promise<ImageBitmap> {
  return (sceneByName[name] ??= decodeScene(name));
}
