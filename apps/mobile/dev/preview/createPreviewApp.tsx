import type { ReactNode } from 'react';
import { App } from '../../App';
import { installSampleLearner } from '../sampleData/installSampleLearner';
import { clearBrowserStorage } from '../services/browserStorage';
import { createPreviewServices } from '../services/createPreviewServices';
import { readPreviewOptions, subscribeToPreviewOptions } from './previewOptions';

function applySystemBars(): void {
  document.body.classList.toggle('has-system-bars', readPreviewOptions().hasSystemBars === true);
}

/** Chromium treats a quick stroke as a fling, and discards the next tap in order to stop it. */
function preventCanvasFling(event: TouchEvent): void {
  if (event.target instanceof Element && event.target.closest('[style*="touch-action: none"]')) {
    event.preventDefault();
  }
}

/** `?reset=empty` starts as a fresh install, and `?reset=sample` as a sample learner. */
export async function createPreviewApp(): Promise<ReactNode> {
  const resetMode = new URLSearchParams(window.location.search).get('reset');
  window.history.replaceState(null, '', '/');
  if (resetMode !== null) {
    await clearBrowserStorage();
  }
  const services = await createPreviewServices();
  if (resetMode === 'sample') {
    await installSampleLearner(services);
  }
  applySystemBars();
  subscribeToPreviewOptions(applySystemBars);
  document.addEventListener('touchmove', preventCanvasFling, { passive: false });
  return <App services={services} />;
}
