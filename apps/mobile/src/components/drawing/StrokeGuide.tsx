import { clsx } from 'clsx';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { getStrokeTemplate } from '../../data/strokes';
import { getWritingHint } from '../../data/strokes/writingHints';
import { IconButton } from '../IconButton';
import { InkPath } from './InkPath';
import { RuledPaper } from './RuledPaper';
import { StrokeAnimation } from './StrokeAnimation';
import { StartNumbers } from './StrokeMarkers';
import { getInkWidth } from './svgPaths';

/** The card is smaller than the canvas, so its ink and markers are larger in view box units. */
const MAGNIFICATION = 1.35;

interface StrokeGuideProps extends PropsWithChildren {
  glyph: string;
  /** Must give the card a height. */
  className: string;
}

/** A card that writes `glyph`. `children` are badges for its top left corner. */
export function StrokeGuide({ glyph, className, children }: StrokeGuideProps): ReactNode {
  const [playCount, setPlayCount] = useState(0);
  const isMotionReduced = useReducedMotion();
  const template = getStrokeTemplate(glyph);
  const width = getInkWidth(template) * MAGNIFICATION;
  return (
    <View className={clsx('overflow-hidden rounded-card border border-line bg-surface', className)}>
      <View
        accessible
        role="img"
        aria-label={`Stroke guide. ${getWritingHint(glyph)}`}
        className="absolute inset-x-0 inset-y-6"
      >
        <RuledPaper template={template} isCropped>
          <InkPath strokes={template.strokes} color="guide" width={width} />
          <StrokeAnimation key={playCount} template={template} color="primary" width={width} />
          <StartNumbers template={template} magnification={MAGNIFICATION} />
        </RuledPaper>
      </View>
      <View className="absolute left-3 top-2.5 flex-row gap-1.5">{children}</View>
      {!isMotionReduced && (
        <IconButton
          icon={RotateCcw}
          label="Replay stroke guide"
          color="secondary"
          onPress={() => setPlayCount(playCount + 1)}
          className="absolute bottom-0 right-1"
        />
      )}
    </View>
  );
}
