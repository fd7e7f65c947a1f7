import type { AppData } from '../src/domain/appData';
import type { AppStore } from '../src/store/storeTypes';
import type { PreviewServices } from './createPreviewServices';

/** The preview's interface to Playwright. */
declare global {
  interface Window {
    /** Set before the page loads, to be stored when the storage is empty. */
    rondoSeedData?: AppData;
    rondoPreview: { services: PreviewServices; store: AppStore };
  }
}
