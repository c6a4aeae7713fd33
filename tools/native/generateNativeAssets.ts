import { copyFonts } from './assets/copyFonts';
import { linkIosAssets } from './assets/linkIosAssets';
import { writeAndroidResources } from './assets/writeAndroidResources';
import { writeAssetCatalog } from './assets/writeAssetCatalog';
import { writeLicenses } from './assets/writeLicenses';
import { writeStoreIcons } from './assets/writeStoreIcons';

async function generateNativeAssets(): Promise<void> {
  copyFonts();
  writeLicenses();
  await writeStoreIcons();
  await writeAndroidResources();
  await writeAssetCatalog();
  linkIosAssets();
}

generateNativeAssets();
