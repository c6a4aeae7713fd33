import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import Svg from 'react-native-svg';
import { Badge } from '../../../components/Badge';
import { InkPath } from '../../../components/drawing/InkPath';
import { Icon } from '../../../components/Icon';
import { getStrokeTemplate } from '../../../data/strokes';
import { truncateStrokes } from '../../../domain/handwriting/geometry';

function SampleLetter({ inkedFraction = 1 }: { inkedFraction?: number }): ReactNode {
  const { strokes } = getStrokeTemplate('ก');
  return (
    <Svg width={26} height={32} viewBox="10 0 80 100">
      <InkPath strokes={strokes} color="guide" width={10} />
      <InkPath strokes={truncateStrokes(strokes, inkedFraction)} color="primary" width={10} />
    </Svg>
  );
}

const ARROW = <Icon icon={ArrowRight} size={16} color="tertiary" />;

/** A small picture of what each of the four main exercises asks. */
export const EXERCISE_PREVIEWS = {
  recognise: (
    <>
      <SampleLetter />
      {ARROW}
      <Badge title="gɔɔ" />
    </>
  ),
  reverse: (
    <>
      <Badge title="gɔɔ" />
      {ARROW}
      <SampleLetter />
    </>
  ),
  trace: <SampleLetter inkedFraction={0.55} />,
  free: (
    <>
      <SampleLetter />
      <Icon icon={Pencil} size={18} color="tertiary" />
    </>
  ),
};
