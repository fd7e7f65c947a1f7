/** The browser entry point. It passes fakes to the same `App` that `index.js` renders on a phone. */
import './nativeApiShims';

import { createRoot } from 'react-dom/client';

import { App } from '../src/App';
import { createAppStore } from '../src/store/createAppStore';
import { createPreviewServices } from './createPreviewServices';
import { emulateFontScale } from './emulateFontScale';

const parameters = new URLSearchParams(location.search);
emulateFontScale(Number(parameters.get('fontScale') ?? 1));

const services = await createPreviewServices(parameters.get('scenario'));
const store = createAppStore(services);
window.rondoPreview = { services, store };
void store.getState().start();

const rootElement = document.getElementById('root');
if (!rootElement) {
  throw new Error('index.html has no element with id "root"');
}
createRoot(rootElement).render(<App services={services} store={store} />);
