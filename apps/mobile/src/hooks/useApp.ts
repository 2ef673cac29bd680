import { createContext, useContext } from 'react';

import type { AppContext } from '../services/context';

export const AppReactContext = createContext<AppContext | undefined>(undefined);

export function useApp(): AppContext {
  const app = useContext(AppReactContext);
  if (!app) throw new Error('useApp was called outside AppReactContext');
  return app;
}
