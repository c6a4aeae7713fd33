import committedTable from '../../apps/mobile/src/data/pictures/pictures.json';
import { buildPictureTable } from './buildPictureTable';

test('pictures.json equals the output of npm run generate:pictures', () => {
  expect(committedTable).toEqual(buildPictureTable());
});

test('pictures use only basic shape elements, which SvgXml renders on both platforms', () => {
  const openingTags = Object.values(committedTable).flatMap(svg => svg.match(/<\w+/g) ?? []);

  expect([...new Set(openingTags)].sort()).toEqual([
    '<circle',
    '<ellipse',
    '<g',
    '<path',
    '<rect',
    '<svg',
  ]);
});
