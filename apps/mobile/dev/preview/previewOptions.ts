import type { Unsubscribe } from '../../src/services/types';
import type { CatalogueMode } from '../catalogue/catalogueModes';

export const PREVIEW_OPTIONS_KEY = 'previewOptions';

/** The simulated state of the phone. */
export interface PreviewOptions {
  isOffline?: boolean;
  isMicrophoneDenied?: boolean;
  isDatabaseFailing?: boolean;
  isDatabasePaused?: boolean;
  hasSystemBars?: boolean;
  catalogueMode?: CatalogueMode;
}

export function readPreviewOptions(): PreviewOptions {
  return JSON.parse(localStorage.getItem(PREVIEW_OPTIONS_KEY) ?? '{}');
}

export function writePreviewOptions(options: PreviewOptions): void {
  localStorage.setItem(PREVIEW_OPTIONS_KEY, JSON.stringify(options));
}

/** Reports changes that the control panel makes from outside the app's frame. */
export function subscribeToPreviewOptions(onChange: () => void): Unsubscribe {
  window.addEventListener('storage', onChange);
  return () => window.removeEventListener('storage', onChange);
}
