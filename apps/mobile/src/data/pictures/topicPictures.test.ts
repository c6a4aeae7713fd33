import { getCollectionPictureName } from './topicPictures';

test('a known catalogue id takes precedence over the topic', () => {
  expect(getCollectionPictureName('fruit-market', 'Food')).toBe('mango');
});

test.each([null, 'desserts'])('catalogue id %p falls back to the topic', catalogueId => {
  expect(getCollectionPictureName(catalogueId, 'Food')).toBe('steaming-bowl');
});

test.each([null, '', 'Astronomy', 'constructor', '__proto__'])(
  'unknown text %p gives the default picture',
  text => {
    expect(getCollectionPictureName(text, text)).toBe('card-index-dividers');
  },
);
