import { type ComponentType, type JSX, use } from 'react';

const loaders: (() => Promise<unknown>)[] = [];

/** A screen whose code is left out of the first download. */
export function defer(load: () => Promise<ComponentType>): ComponentType {
  let Loaded: ComponentType | undefined;
  let loading: Promise<ComponentType> | undefined;
  function preload(): Promise<ComponentType> {
    loading ??= load().then((component) => {
      Loaded = component;
      return component;
    });
    return loading;
  }
  loaders.push(preload);
  // biome-ignore lint/correctness/noComponentHookFactories: called once for each screen, as its module loads
  return function Deferred(): JSX.Element {
    const Screen = Loaded ?? use(preload());
    return <Screen />;
  };
}

/** Fetches the rest once the first screen is up, so that each opens at once, and offline too. */
export const preloadScreens = (): Promise<unknown> => Promise.allSettled(loaders.map((preload) => preload()));
