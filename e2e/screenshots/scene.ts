import type { Page, Route } from '@playwright/test';

/** Only `sample` has any mail. `invited` has an invitation to its team. */
export type UserName = 'sample' | 'free' | 'invited' | 'unconnected';

export type RouteHandler = (route: Route) => Promise<void>;

/** The accessible name of a button to press, or any other interaction. */
export type Step = string | RegExp | ((page: Page) => Promise<unknown>);

export interface Scene {
  /** Defaults to `sample`. Null is signed out. */
  user?: UserName | null;
  /** A deep link without its scheme. */
  path?: string;
  /** Replaces `path` with the first inbox thread whose correspondent's name contains this text. */
  threadWith?: string;
  /** Keyed by a glob of the API path. */
  routes?: Record<string, RouteHandler>;
  steps?: Step[];
}

/** Keyed by the file name of the scene's images. */
export type Scenes = Record<string, Scene>;
