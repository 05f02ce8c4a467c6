const { icon, ...app } = require("../app.json").expo;

// The pictures' paths hold only from the repository's root, and the root generates the route types.
module.exports = {
  ...app,
  android: { ...app.android, adaptiveIcon: undefined },
  web: { ...app.web, favicon: undefined },
  experiments: { ...app.experiments, typedRoutes: false },
};
