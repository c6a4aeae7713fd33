export { AUDIO_MIME_TYPE } from './audio';
export { catalogueIndexSchema, type CatalogueEntry, type CatalogueIndex } from './catalogueIndex';
export {
  COLLECTION_FILE_EXTENSION,
  COLLECTION_FORMAT,
  COLLECTION_FORMAT_VERSION,
  type CollectionFile,
  type CollectionFileWord,
} from './collectionFile';
export {
  collectionFieldsSchema,
  wordFieldsSchema,
  type CollectionFields,
  type WordFields,
} from './fields';
export * from './limits';
export {
  INVALID_FILE_MESSAGE,
  InvalidCollectionFileError,
  parseCollectionFile,
  parseCollectionFileInSteps,
} from './parseCollectionFile';
export { getThaiFromWordKey, toComparisonKey, toWordKey } from './wordKey';
