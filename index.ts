import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from '@/App';
import { MissingSettings } from '@/app/MissingSettings';
import { createServices } from '@/services/createServices';
import { connectBackend } from '@/services/firebase/connect';
import { readSettings } from '@/services/settings';

const found = readSettings();
const root =
  'missing' in found
    ? createElement(MissingSettings, { names: found.missing })
    : createElement(App, { services: createServices(connectBackend(found.settings)) });

registerRootComponent(() => root);
