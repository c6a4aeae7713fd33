import { isThaiText } from '@akson/thai';
import { clsx } from 'clsx';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { PressableSurface } from '../../../components/PressableSurface';
import { ToneContour } from '../../../components/reading/ToneContour';
import { ThaiText } from '../../../components/ThaiText';
import { Typography } from '../../../components/Typography';
import type { Choice } from '../../../domain/practice/steps';
import { useIsShortScreen } from '../../../hooks/useIsShortScreen';

const LONG_LABEL_LENGTH = 24;

const APPEARANCES = {
  unanswered: { className: 'border-muted bg-muted', color: 'primary', icon: null },
  correct: { className: 'border-brand bg-brand-subtle', color: 'brand', icon: Check },
  incorrect: { className: 'border-danger bg-danger-subtle', color: 'danger', icon: X },
  unselected: { className: 'border-muted bg-muted', color: 'tertiary', icon: null },
} as const;

export function isThaiLabel(label: string): boolean {
  return isThaiText(label.replaceAll('◌', ''));
}

interface ChoiceButtonProps {
  choice: Choice;
  /** Null until the learner answers. */
  selectedChoice: Choice | null;
  onPress: () => void;
}

function getState(choice: Choice, selectedChoice: Choice | null): keyof typeof APPEARANCES {
  if (selectedChoice === null) {
    return 'unanswered';
  }
  if (choice.isCorrect) {
    return 'correct';
  }
  return choice === selectedChoice ? 'incorrect' : 'unselected';
}

export function ChoiceButton({ choice, selectedChoice, onPress }: ChoiceButtonProps): ReactNode {
  const isShortScreen = useIsShortScreen();
  const { label, caption, tone, item } = choice;
  const { className, color, icon } = APPEARANCES[getState(choice, selectedChoice)];
  const isThai = isThaiLabel(label);
  const isLong = label.length > LONG_LABEL_LENGTH;
  const glyphSize = isShortScreen || !item ? 'large' : 'choice';
  const wordSize = isLong ? 'small' : 'medium';
  return (
    <PressableSurface
      label={caption === undefined ? label : `${label}, ${caption}`}
      accessibilityLanguage={isThai ? 'th' : undefined}
      disabled={selectedChoice !== null}
      onPress={onPress}
      className={clsx(
        'grow items-center justify-center gap-0.5 rounded-card border-2',
        isLong ? 'p-2' : 'px-0.5',
        isShortScreen ? 'min-h-16' : 'min-h-20',
        className,
      )}
    >
      {tone && <ToneContour tone={tone} width={34} color={color} />}
      {isThai ? (
        <ThaiText
          size={item?.itemType === 'word' ? wordSize : glyphSize}
          color={color}
          isFixedSize
          className="self-stretch text-center"
        >
          {label}
        </ThaiText>
      ) : (
        <Typography
          variant={tone || isLong ? 'control' : 'heading'}
          color={color}
          className="text-center"
        >
          {label}
        </Typography>
      )}
      {caption !== undefined && (
        <Typography
          variant="caption"
          color={color === 'primary' ? 'secondary' : color}
          className="text-center"
        >
          {caption}
        </Typography>
      )}
      {icon && (
        <View
          className={clsx(
            'absolute -right-1.5 -top-1.5 rounded-full p-0.5',
            choice.isCorrect ? 'bg-brand' : 'bg-danger',
          )}
        >
          <Icon icon={icon} size={14} color="background" />
        </View>
      )}
    </PressableSurface>
  );
}
