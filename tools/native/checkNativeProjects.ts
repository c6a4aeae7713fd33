import { checkAndroidAssetLinks, checkAssetFiles, checkIosAssetLinks } from './checks/assetLinks';
import { checkAutolinking, checkCodegen } from './checks/autolinking';
import { checkVersions, checkXcodeReferences, checkXmlSyntax } from './checks/projectFiles';
import { PLATFORMS } from './platforms';
import { reportErrors } from './reportErrors';

reportErrors('Manifest, resource, plist and storyboard syntax', checkXmlSyntax());
reportErrors('Xcode file references', checkXcodeReferences());
reportErrors('Version numbers', checkVersions());
reportErrors('Font and clip files', checkAssetFiles());
reportErrors('Font and clip links (android)', checkAndroidAssetLinks());
reportErrors('Font and clip links (ios)', checkIosAssetLinks());
for (const platform of PLATFORMS) {
  reportErrors(`Autolinking (${platform})`, checkAutolinking(platform));
  reportErrors(`Codegen (${platform})`, checkCodegen(platform));
}
