import appConfig from '../../app.json';

export const APP_VERSION_LABEL = `${appConfig.expo.name} ${appConfig.expo.version}`;
