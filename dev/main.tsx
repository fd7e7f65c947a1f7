/** The browser entry point. It passes fakes to the same `App` that `index.js` renders on a phone. */
import './nativeApiShims';

import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';

import { App } from '../src/App';
import { createAppStore } from '../src/store/createAppStore';
import { createPreviewServices } from './createPreviewServices';
import { emulateFontScale } from './emulateFontScale';
import { ignoreClicksAfterDrag } from './ignoreClicksAfterDrag';
import { PhonePanel } from './panel/PhonePanel';

const parameters = new URLSearchParams(location.search);
emulateFontScale(Number(parameters.get('fontScale') ?? 1));
ignoreClicksAfterDrag();

const services = await createPreviewServices(parameters.get('scenario'));
const store = createAppStore(services);
window.rondoPreview = { services, store };
void store.getState().start();

function renderInto(elementId: string, content: ReactNode): void {
  const element = document.getElementById(elementId);
  if (!element) {
    throw new Error(`index.html has no element with id "${elementId}"`);
  }
  createRoot(element).render(content);
}

renderInto('root', <App services={services} store={store} />);
renderInto('panel', <PhonePanel services={services} store={store} />);
