import { clsx } from 'clsx';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FadeIn } from '../../../components/FadeIn';
import { Icon } from '../../../components/Icon';
import { Typography } from '../../../components/Typography';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useServices } from '../../../services/ServicesContext';
import { useFontScale } from '../../../theme/ThemeProvider';
import { NextButton } from './NextButton';

const PANEL_HEIGHT = 196;
const SHORT_TITLE_LENGTH = 12;
const PANEL_POSITION: ViewStyle = { position: 'absolute', left: 0, right: 0, bottom: 0 };

/** The height that a question leaves free, so that the panel neither covers nor moves its content. */
export function useFeedbackHeight(): number {
  return PANEL_HEIGHT * useFontScale() + useSafeAreaInsets().bottom;
}

interface FeedbackPanelProps extends PropsWithChildren {
  isCorrect: boolean;
  /** Replaces "Correct" or "Not quite". */
  title?: string;
  /** What a screen reader says after the title. */
  announcement: string;
  link?: ReactNode;
  onNext: () => void;
}

export function FeedbackPanel({
  isCorrect,
  title = isCorrect ? 'Correct' : 'Not quite',
  announcement,
  link,
  onNext,
  children,
}: FeedbackPanelProps): ReactNode {
  const { haptics } = useServices();
  const insets = useSafeAreaInsets();
  const color = isCorrect ? 'brand' : 'danger';

  useEffect(() => {
    haptics.playEffect(isCorrect ? 'success' : 'error');
  }, [haptics, isCorrect]);

  useAnnouncement(`${title}. ${announcement}`);

  return (
    <FadeIn offsetY={24} style={PANEL_POSITION}>
      <View
        className={clsx(
          'rounded-t-sheet px-gutter pt-2',
          isCorrect ? 'bg-brand-subtle' : 'bg-danger-subtle',
        )}
        style={{ paddingBottom: insets.bottom }}
      >
        <View className="min-h-target flex-row items-center gap-2">
          <Icon icon={isCorrect ? CircleCheck : CircleX} size={24} color={color} />
          <Typography
            variant={title.length > SHORT_TITLE_LENGTH ? 'heading' : 'title'}
            color={color}
            role="heading"
            className="flex-1"
          >
            {title}
          </Typography>
          {link}
        </View>
        <View className="min-h-14 flex-row items-center gap-3">{children}</View>
        <View className="my-3">
          <NextButton variant={isCorrect ? 'primary' : 'inverse'} onPress={onNext} />
        </View>
      </View>
    </FadeIn>
  );
}
