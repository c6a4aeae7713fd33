import { useEffect } from 'react';
import {
  usePanGesture,
  type GestureTouchEvent,
  type PanGesture,
} from 'react-native-gesture-handler';
import { clamp, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import { formatCurve, formatEnd, formatPoint } from '../../../components/drawing/svgPaths';
import type { Stroke } from '../../../data/strokes/types';

interface InkGestureOptions {
  /** The side of the canvas, in points. */
  size: number;
  isEnabled: boolean;
  /** The finished strokes that React displays. */
  strokes: Stroke[];
  onStrokeEnd: (stroke: Stroke) => void;
}

interface InkGesture {
  gesture: PanGesture;
  /** The SVG path of the stroke under the finger. */
  activePath: SharedValue<string>;
}

/** Follows the first finger on the UI thread. React hears only of finished strokes. */
export function useInkGesture({
  size,
  isEnabled,
  strokes,
  onStrokeEnd,
}: InkGestureOptions): InkGesture {
  const pointerId = useSharedValue<number | null>(null);
  const points = useSharedValue<Stroke>([]);
  const curves = useSharedValue('');
  const activePath = useSharedValue('');

  function appendPoint({ changedTouches }: GestureTouchEvent): void {
    'worklet';
    const touch = changedTouches.find(({ id }) => id === pointerId.get());
    if (!touch) {
      return;
    }
    const point = { x: clamp(touch.x / size, 0, 1), y: clamp(touch.y / size, 0, 1) };
    const previousPoint = points.get().at(-1);
    curves.set(
      previousPoint ? curves.get() + formatCurve(previousPoint, point) : `M${formatPoint(point)}`,
    );
    activePath.set(curves.get() + formatEnd(point));
    points.modify(stroke => {
      stroke.push(point);
      return stroke;
    });
  }

  function finishStroke(): void {
    'worklet';
    if (pointerId.get() !== null) {
      pointerId.set(null);
      scheduleOnRN(onStrokeEnd, points.get());
    }
  }

  const gesture = usePanGesture({
    testID: 'ink',
    enabled: isEnabled,
    // The default touch slop is as large as the head of a letter.
    minDistance: 0,
    onTouchesDown: event => {
      'worklet';
      if (pointerId.get() === null) {
        pointerId.set(event.changedTouches[0].id);
        points.set([]);
        appendPoint(event);
      }
    },
    onTouchesMove: appendPoint,
    onTouchesUp: ({ changedTouches }) => {
      'worklet';
      if (changedTouches.some(({ id }) => id === pointerId.get())) {
        finishStroke();
      }
    },
    onFinalize: finishStroke,
  });

  // The finished stroke stays in activePath until React displays it, so that it never flickers.
  useEffect(() => {
    scheduleOnUI(() => {
      'worklet';
      if (pointerId.get() === null) {
        activePath.set('');
      }
    });
  }, [strokes, pointerId, activePath]);

  return { gesture, activePath };
}
