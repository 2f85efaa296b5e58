import firebase from '../firebase.json';

export const PROJECT_ID = 'demo-chalkhour';

export const PORTS = {
  app: 8081,
  auth: firebase.emulators.auth.port,
  firestore: firebase.emulators.firestore.port,
  functions: firebase.emulators.functions.port,
  smtp: 2525,
  inbox: 8025,
};

/** Where the browser suites export the dev entry. */
export const WEB_EXPORT = 'build/dev-web';

export const LOOPBACK = '127.0.0.1';
export const APP_URL = `http://${LOOPBACK}:${PORTS.app}`;
export const INBOX_URL = `http://${LOOPBACK}:${PORTS.inbox}`;
export const FIRESTORE_CONTROL_URL = `http://${LOOPBACK}:${PORTS.firestore}/emulator/v1/projects/${PROJECT_ID}`;

export const functionsUrlAt = (host: string) =>
  `http://${host}:${PORTS.functions}/${PROJECT_ID}/us-central1`;

/** Known to everyone, and good only on the emulators. */
export const SECRETS = {
  SMTP_URL: `smtp://${LOOPBACK}:${PORTS.smtp}`,
  TURN_SECRET: 'development-relay-secret',
  PLAN_WEBHOOK_SECRET: 'whsec_ZGV2ZWxvcG1lbnQtcGxhbi13ZWJob29rLXNlY3JldA==',
};
