import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import type { PictureName } from '../data/pictures';
import { Picture } from './Picture';
import { ScreenBody } from './Screen';
import { Typography } from './Typography';

interface EmptyStateProps extends PropsWithChildren {
  /** One picture, or three that are shown as a fan of cards. */
  pictures: [PictureName] | [PictureName, PictureName, PictureName];
  title: string;
  message: string;
}

function PictureCard({ name, degrees }: { name: PictureName; degrees: number }): ReactNode {
  return (
    <View
      className="h-28 w-24 items-center justify-center rounded-card border border-line bg-surface"
      style={{ transform: [{ rotate: `${degrees}deg` }] }}
    >
      <Picture name={name} size={52} />
    </View>
  );
}

function Illustration({ pictures }: Pick<EmptyStateProps, 'pictures'>): ReactNode {
  if (pictures.length === 1) {
    return (
      <View className="h-28 w-28 items-center justify-center rounded-full bg-muted">
        <Picture name={pictures[0]} size={60} />
      </View>
    );
  }
  const [left, middle, right] = pictures;
  return (
    <View className="items-center pb-2">
      <View className="flex-row gap-14 pt-3">
        <PictureCard name={left} degrees={-10} />
        <PictureCard name={right} degrees={10} />
      </View>
      <View className="absolute top-0">
        <PictureCard name={middle} degrees={0} />
      </View>
    </View>
  );
}

/** Fills a screen that has no content or has failed. `children` are the ways on. */
export function EmptyState({ pictures, title, message, children }: EmptyStateProps): ReactNode {
  return (
    <ScreenBody className="justify-center gap-6 pt-4">
      <View className="items-center gap-2">
        <Illustration pictures={pictures} />
        <Typography variant="title" role="heading" className="mt-3 text-center">
          {title}
        </Typography>
        <Typography color="secondary" className="max-w-80 text-center">
          {message}
        </Typography>
      </View>
      <View className="gap-2">{children}</View>
    </ScreenBody>
  );
}
