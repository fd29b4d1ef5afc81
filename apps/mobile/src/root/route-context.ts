/** Metro lists the route files when it bundles this module. */
export const routeContext = require.context('../app', true, /\.tsx$/);
