/// <reference lib="dom" />
import { createRoot } from 'react-dom/client';

import { App } from '@/App';

import { createBrowserServices } from './browserServices';

const MAX_PHONE_WIDTH = 600;

// Modals and `Dimensions` measure the window, so a desktop browser gets the app in a phone-sized
// frame that loads this page again. Browsers refuse a frame with its parent's exact URL.
const content =
  window.innerWidth > MAX_PHONE_WIDTH ? (
    <iframe title="Anjeer" src="/?framed" />
  ) : (
    <App services={createBrowserServices()} />
  );

createRoot(document.getElementById('root') as HTMLElement).render(content);
