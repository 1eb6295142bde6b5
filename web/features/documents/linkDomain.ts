import appConfig from '../../../app.json';

/** The phone app's setting, so that labels from the web carry the same links. */
export const LINK_DOMAIN: string | null = appConfig.linkDomain;
