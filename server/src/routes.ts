import { authRoutes } from './features/auth/auth.routes.js';
import { checkRoutes } from './features/checks/checks.routes.js';
import { eventRoutes } from './features/events/events.routes.js';
import { healthRoutes } from './features/health/health.routes.js';
import { photoRoutes } from './features/photos/photos.routes.js';
import { platformRoutes } from './features/platform/platform.routes.js';
import { shiftRoutes } from './features/shifts/shifts.routes.js';
import type { Route } from './http/route.js';

/** Express tries routes in order, so those that every scan uses come first. */
export const routes: Route[] = [
  ...checkRoutes,
  ...photoRoutes,
  ...authRoutes,
  ...eventRoutes,
  ...shiftRoutes,
  ...platformRoutes,
  ...healthRoutes,
];
