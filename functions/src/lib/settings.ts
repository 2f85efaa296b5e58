import { defineSecret, defineString } from 'firebase-functions/params';

export const APP_URL = defineString('APP_URL', { description: 'Where the web app is hosted' });
export const MAIL_FROM = defineString('MAIL_FROM', { description: 'The sender of all mail' });
export const TURN_URLS = defineString('TURN_URLS', {
  description: 'The addresses of your coturn, separated by commas',
});

export const SMTP_URL = defineSecret('SMTP_URL');
export const TURN_SECRET = defineSecret('TURN_SECRET');
export const PLAN_WEBHOOK_SECRET = defineSecret('PLAN_WEBHOOK_SECRET');
