/** The route files. Only the bundler implements `require.context`, so Jest replaces this module. */
export const routeContext = require.context('../app');
