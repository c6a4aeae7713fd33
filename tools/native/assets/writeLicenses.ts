import fs from 'node:fs';
import path from 'node:path';
import { ASSETS_DIRECTORY, MOBILE_DIRECTORY, NODE_MODULES_DIRECTORY } from '../projectPaths';
import { writeJsonFile } from './writeOutputFile';

interface LicensedAsset {
  name: string;
  usage: string;
  copyright: string;
  licenseName: string;
  /** Absent when the package ships no license text; the file in assets/licenses is then the source. */
  licensePackagePath?: string;
}

const OPEN_FONT_LICENSE = 'SIL Open Font License 1.1';

const LICENSED_ASSETS: LicensedAsset[] = [
  {
    name: 'Pretendard Std',
    usage: 'English text and romanisation',
    copyright: '© 2021 Kil Hyung-jin',
    licenseName: OPEN_FONT_LICENSE,
    licensePackagePath: 'pretendard-std/dist/LICENSE.txt',
  },
  {
    name: 'Sarabun',
    usage: 'Thai text',
    copyright: '© 2018 The Sarabun Project Authors',
    licenseName: OPEN_FONT_LICENSE,
    licensePackagePath: '@expo-google-fonts/sarabun/LICENSE_FONT',
  },
  {
    name: 'Noto Sans Thai Looped',
    usage: 'Vowels and marks shown on a dotted circle',
    copyright: '© 2022 The Noto Project Authors',
    licenseName: OPEN_FONT_LICENSE,
    licensePackagePath: '@expo-google-fonts/noto-sans-thai-looped/LICENSE_FONT',
  },
  {
    name: 'Kanit',
    usage: 'Thai letters as they look on signs',
    copyright: '© 2020 The Kanit Project Authors',
    licenseName: OPEN_FONT_LICENSE,
    licensePackagePath: '@expo-google-fonts/kanit/LICENSE_FONT',
  },
  {
    name: 'Mali',
    usage: 'Thai letters as they look in handwriting',
    copyright: '© 2018 The Mali Project Authors',
    licenseName: OPEN_FONT_LICENSE,
    licensePackagePath: '@expo-google-fonts/mali/LICENSE_FONT',
  },
  {
    name: 'Fluent Emoji',
    usage: 'Pictures',
    copyright: '© Microsoft Corporation',
    licenseName: 'MIT License',
  },
  {
    name: 'Lucide',
    usage: 'Icons',
    copyright: '© 2026 Lucide Icons and Contributors',
    licenseName: 'ISC License',
    licensePackagePath: 'lucide-react-native/LICENSE',
  },
];

/** Writes assets/licenses and the About screen's src/data/licenses.json. */
export function writeLicenses(): void {
  const licenses = LICENSED_ASSETS.map(({ licensePackagePath, ...asset }) => {
    const fileName = `${asset.name.replaceAll(' ', '')}.txt`;
    const licensePath = path.join(ASSETS_DIRECTORY, 'licenses', fileName);
    if (licensePackagePath) {
      fs.cpSync(path.join(NODE_MODULES_DIRECTORY, licensePackagePath), licensePath);
    }
    const licenseText = fs.readFileSync(licensePath, 'utf8').replaceAll('\r\n', '\n').trim();
    return { ...asset, licenseText };
  });
  writeJsonFile(path.join(MOBILE_DIRECTORY, 'src/data/licenses.json'), licenses);
}
