import type { PreviewOptions } from '../../../dev/preview/previewOptions';
import type { AppDriver } from '../appDriver';
import { createFileText, type Scenario } from './scenario';

async function reopenCatalogue(app: AppDriver, options: PreviewOptions) {
  await app.tapControl('Back');
  await app.setPreviewOptions(options);
  await app.tapControl('Get collections');
}

export const COLLECTION_SCENARIOS: Record<string, Scenario> = {
  collections: async (app, inspectState) => {
    await app.launchAtHome();
    await app.tapControl('Collections', 'tab');
    await inspectState('empty');
    await app.tapControl('New collection');
    await app.fillField('Collection name', 'Food');
    await inspectState('new-sheet');
    await app.tapControl('Create');
    await inspectState('detail-empty');
    await app.tapControl('Add words');
    await app.fillField('Search words', 'rice');
    await app.tapControl(/^ข้าว, /, 'checkbox');
    await inspectState('add-words');
    await app.tapControl('Back');
    await inspectState('discard-selection-sheet');
    await app.tapControl('Keep choosing');
    await app.tapControl('Add 1 word');
    await app.tapControl('Remove words');
    await inspectState('detail-removing');
    await app.tapControl('Back');
    await app.tapControl('Actions for Food');
    await inspectState('actions-sheet');
    await app.tapControl('Delete');
    await inspectState('delete-sheet');
    await app.tapControl('Cancel');
    await app.tapControl('Actions for Food');
    await app.tapControl('Rename');
    await inspectState('rename-sheet');
    await app.tapControl('Close');
    await app.tapControl('Actions for Food');
    await app.setPreviewOptions({ isDatabasePaused: true });
    await app.tapControl('Export');
    await inspectState('exporting');
    await app.tapControl('Close');
    await app.importFile('hello');
    await inspectState('import-invalid');
    await app.tapControl('Go back');
    await app.importFile(
      createFileText('Food', [
        { thai: 'ข้าว', meaning: 'rice' },
        { thai: 'ขนมครก', meaning: 'coconut pancakes' },
      ]),
    );
    await inspectState('import-reading');
    await app.setPreviewOptions({ isDatabasePaused: false });
    await app.tapControl('Merge into existing', 'radio');
    await inspectState('import-merge');
    await app.tapControl('Import');
    await app.getControl(/^ขนมครก/).waitFor();
    await app.setPreviewOptions({ isDatabaseFailing: true });
    await app.tapControl('Export collection');
    await inspectState('export-failed');
  },

  catalogue: async (app, inspectState) => {
    await app.launchAtHome();
    await app.tapControl('Collections', 'tab');
    await app.setPreviewOptions({ isOffline: true });
    await app.tapControl('Get collections');
    await inspectState('offline-empty');
    await reopenCatalogue(app, { isOffline: false, catalogueMode: 'timeout' });
    await inspectState('loading');
    await reopenCatalogue(app, { catalogueMode: 'error' });
    await inspectState('unreachable-empty');
    await app.page.route('**/catalogue.json', route => route.fulfill({ json: { entries: [] } }), {
      times: 1,
    });
    await app.tapControl('Try again');
    await app.getText('No collections on offer').waitFor();
    await inspectState('no-entries');
    await reopenCatalogue(app, { catalogueMode: 'slow' });
    await app.tapControl('Download Street food');
    await app.getText(/^[2-7]\d%$/).waitFor();
    await inspectState('downloading');
    await app.tapControl('Downloaded. Open Street food');
    await inspectState('collection-detail');
    await app.tapControl('Back');
    await reopenCatalogue(app, { catalogueMode: 'truncated' });
    await app.tapControl('Download First phrases');
    await app.getText('Download failed — try again').waitFor();
    await inspectState('failed');
    await reopenCatalogue(app, { catalogueMode: 'updated' });
    await app.getControl('Update Street food').waitFor();
    await inspectState('update-available');
    await reopenCatalogue(app, { catalogueMode: 'error' });
    await inspectState('unreachable-cached');
    await app.setPreviewOptions({ isOffline: true });
    await inspectState('offline-cached');
    await app.tapControl('Back');
    await inspectState('collections');
  },
};
