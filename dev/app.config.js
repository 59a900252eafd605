// Expo compiles only the config file itself; tsx compiles the TypeScript that it imports.
const { require: requireTypeScript } = require('tsx/cjs/api');

const { default: appConfig } = requireTypeScript('../app.config.ts', module.filename);
const { name, slug, scheme, version, orientation, userInterfaceStyle, icon, extra } = appConfig;

// Plugins and store settings are left out: native builds use the repository root's config.
module.exports = {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  extra: {
    ...extra,
    SUPPORT_URL: 'mailto:support@example.com',
    OPERATOR_NAME: '[Sample operator]',
    OPERATOR_ADDRESS: '[Sample address]',
    OPERATOR_REPRESENTATIVE: '[Sample representative]',
  },
  icon: `../${icon}`,
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single', favicon: `../${icon}` },
};
