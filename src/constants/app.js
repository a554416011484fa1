import appConfig from '../../app.json';

export const APP_VERSION = appConfig.expo.version;
export const DRAWING_APP_SCHEME = appConfig.expo.extra.drawingAppScheme;
