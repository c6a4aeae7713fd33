import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { getPictureSvg, type PictureName } from '../data/pictures';

/** A decorative picture. The text beside it carries the meaning. */
export function Picture({ name, size }: { name: PictureName; size: number }): ReactNode {
  return (
    <View aria-hidden>
      <SvgXml xml={getPictureSvg(name)} width={size} height={size} />
    </View>
  );
}

export function PictureTile({ name }: { name: PictureName }): ReactNode {
  return (
    <View className="h-12 w-12 items-center justify-center rounded-control bg-muted">
      <Picture name={name} size={30} />
    </View>
  );
}
