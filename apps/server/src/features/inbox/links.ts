import type { Services } from '../../base/services';

declare module '../../base/services' {
  interface Services {
    /** Where this process listens, once it does. */
    listeningOrigin?: string;
  }
}

/** Under `/api`, which the web app's offline copy never answers for. */
export const STOP_MAIL_PATH = '/api/stop-mail';

const originOf = ({ settings, listeningOrigin }: Services) =>
  settings.publicUrl ?? listeningOrigin ?? `http://localhost:${settings.port}`;

export const alertsLink = (services: Services): string => `${originOf(services)}/alerts`;

/** Lets a link stop one user's mail with no session, and do nothing else. */
export const stopSignature = ({ secrets }: Services, userId: string): string =>
  secrets.digest('stop-mail', userId);

export const stopLink = (services: Services, userId: string): string =>
  `${originOf(services)}${STOP_MAIL_PATH}/${userId}/${stopSignature(services, userId)}`;
