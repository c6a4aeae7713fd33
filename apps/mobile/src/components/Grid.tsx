import { clsx } from 'clsx';
import chunk from 'lodash/chunk';
import range from 'lodash/range';
import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';

interface GridProps extends PropsWithChildren {
  columnCount: number;
  gapClassName: string;
}

/** Lays its children out in columns of equal width. */
export function Grid({ columnCount, gapClassName, children }: GridProps): ReactNode {
  return (
    <View className={gapClassName}>
      {chunk(Children.toArray(children), columnCount).map((cells, rowIndex) => (
        <View key={rowIndex} className={clsx('flex-row', gapClassName)}>
          {range(columnCount).map(columnIndex => (
            <View key={columnIndex} className="flex-1">
              {cells[columnIndex]}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
