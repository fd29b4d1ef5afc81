import { ExpoRoot } from 'expo-router';
import type { ComponentType } from 'react';

import type { Services } from '../services';
import { App } from './app';

const routeContext = require.context('../app', true, /\.tsx$/);

/** Does no work until the component mounts, because headless launches also call it. */
export function createRoot(services: Services): ComponentType {
  return function Root() {
    return (
      <App services={services}>
        <ExpoRoot context={routeContext} />
      </App>
    );
  };
}
