import type { PictureName } from './index';

const DEFAULT_PICTURE_NAME: PictureName = 'card-index-dividers';

const PICTURE_NAME_BY_CATALOGUE_ID = new Map<string | null, PictureName>([
  ['first-phrases', 'folded-hands'],
  ['street-food', 'steaming-bowl'],
  ['numbers', 'abacus'],
  ['time', 'alarm-clock'],
  ['days-and-months', 'spiral-calendar'],
  ['getting-around', 'auto-rickshaw'],
  ['directions', 'compass'],
  ['signs', 'placard'],
  ['at-the-pharmacy', 'pill'],
  ['the-body', 'flexed-biceps'],
  ['emergencies', 'ambulance'],
  ['fruit-market', 'mango'],
  ['drinks', 'bubble-tea'],
  ['at-a-restaurant', 'curry-rice'],
  ['shopping', 'shopping-cart'],
  ['clothes', 't-shirt'],
  ['colours', 'artist-palette'],
  ['at-the-hotel', 'bellhop-bell'],
  ['at-home', 'house-with-garden'],
  ['family', 'baby'],
  ['feelings', 'smiling-face-with-smiling-eyes'],
  ['weather', 'sun-behind-rain-cloud'],
  ['animals', 'elephant'],
  ['work-and-study', 'briefcase'],
]);

const PICTURE_NAME_BY_TOPIC = new Map<string | null, PictureName>([
  ['Basics', 'folded-hands'],
  ['Food', 'steaming-bowl'],
  ['Travel', 'luggage'],
  ['Health', 'stethoscope'],
  ['Daily life', 'house-with-garden'],
  ['People', 'waving-hand'],
  ['Nature', 'palm-tree'],
]);

/** Selects by `catalogueId`, then by `topic`. Both may be arbitrary text from an imported file. */
export function getCollectionPictureName(
  catalogueId: string | null,
  topic: string | null,
): PictureName {
  return (
    PICTURE_NAME_BY_CATALOGUE_ID.get(catalogueId) ??
    PICTURE_NAME_BY_TOPIC.get(topic) ??
    DEFAULT_PICTURE_NAME
  );
}
