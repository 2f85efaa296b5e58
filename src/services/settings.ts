import type { FirebaseOptions } from 'firebase/app';

export interface FirestoreAddress {
  host: string;
  ssl: boolean;
}

export interface Settings {
  firebase: FirebaseOptions;
  appUrl: string;
  planCheckoutUrl: string;
  planPortalUrl: string;
  /** Both default to the project's own addresses at Google. */
  firestoreAddress?: FirestoreAddress;
  functionsUrl?: string;
}

export function readSettings(): { settings: Settings } | { missing: string[] } {
  const missing: string[] = [];
  const need = (name: string, value = '') => {
    if (!value.trim()) missing.push(`EXPO_PUBLIC_${name}`);
    return value.trim();
  };
  // Expo inlines a variable only where its whole name is written out.
  const settings = {
    firebase: {
      apiKey: need('FIREBASE_API_KEY', process.env.EXPO_PUBLIC_FIREBASE_API_KEY),
      authDomain: need('FIREBASE_AUTH_DOMAIN', process.env.EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN),
      projectId: need('FIREBASE_PROJECT_ID', process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID),
      appId: need('FIREBASE_APP_ID', process.env.EXPO_PUBLIC_FIREBASE_APP_ID),
    },
    appUrl: need('APP_URL', process.env.EXPO_PUBLIC_APP_URL).replace(/\/$/, ''),
    planCheckoutUrl: need('PLAN_CHECKOUT_URL', process.env.EXPO_PUBLIC_PLAN_CHECKOUT_URL),
    planPortalUrl: need('PLAN_PORTAL_URL', process.env.EXPO_PUBLIC_PLAN_PORTAL_URL),
  };
  return missing.length > 0 ? { missing } : { settings };
}
