import appJson from '../mobile/app.json';

// The asset paths in app.json start with `../mobile`, so they resolve from this directory too.
export default {
  ...appJson.expo,
  name: 'Deskfolk Dev',
  ios: {
    ...appJson.expo.ios,
    bundleIdentifier: 'app.deskfolk.dev',
    infoPlist: {
      ...appJson.expo.ios.infoPlist,
      // The dev server uses plain HTTP. On Android, every debug build allows that.
      NSAppTransportSecurity: { NSAllowsLocalNetworking: true },
    },
  },
  android: { ...appJson.expo.android, package: 'app.deskfolk.dev' },
  experiments: { reactCompiler: true },
  extra: { serverPort: process.env.DEV_SERVER_PORT },
};
