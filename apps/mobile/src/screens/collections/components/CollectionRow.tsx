import type { ReactNode } from 'react';
import { View } from 'react-native';
import { PictureTile } from '../../../components/Picture';
import { PressableSurface } from '../../../components/PressableSurface';
import { Row } from '../../../components/Row';
import { getCollectionPictureName } from '../../../data/pictures/topicPictures';
import type { Collection } from '../../../domain/words/types';
import { useStackNavigation } from '../../../navigation/routes';
import { CollectionMenu } from './CollectionMenu';
import { describeCollection } from './describeCollection';

export function CollectionRow({ collection }: { collection: Collection }): ReactNode {
  const navigation = useStackNavigation();
  const { id, name, catalogueId, topic } = collection;
  const caption = describeCollection(collection);
  return (
    <View className="flex-row">
      <PressableSurface
        label={`${name}, ${caption}`}
        onPress={() => navigation.navigate('CollectionDetail', { collectionId: id })}
        className="flex-1"
      >
        <Row
          title={name}
          caption={caption}
          leading={<PictureTile name={getCollectionPictureName(catalogueId, topic)} />}
        />
      </PressableSurface>
      <View className="justify-center border-b border-line">
        {/* The key resets the menu's state when the list recycles this row. */}
        <CollectionMenu key={id} collection={collection} />
      </View>
    </View>
  );
}
