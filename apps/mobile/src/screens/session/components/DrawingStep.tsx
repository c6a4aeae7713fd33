import Eraser from 'lucide-react-native/icons/eraser';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactNode } from 'react';
import { View, type LayoutRectangle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../../components/Button';
import type { DrawingQuestion } from '../../../domain/practice/steps';
import { DrawingCanvas } from './DrawingCanvas';
import { DrawingFeedback } from './DrawingFeedback';
import { DrawingPrompt } from './DrawingPrompt';
import { useFeedbackHeight } from './FeedbackPanel';
import { GlyphStrip } from './GlyphStrip';
import type { StepControls } from './stepControls';
import { useDrawing, type DrawingState } from './useDrawing';

const MINIMUM_CANVAS_SIZE = 160;

function DrawingControls({ drawing }: { drawing: DrawingState }): ReactNode {
  const insets = useSafeAreaInsets();
  const { strokes, setStrokes, submitGlyph, glyphs, glyphIndex } = drawing;
  const toolProps = {
    variant: 'secondary',
    isCompact: true,
    isDisabled: strokes.length === 0,
    className: 'flex-1',
  } as const;
  return (
    <View
      className="flex-1 justify-between self-stretch pt-3"
      style={{ paddingBottom: insets.bottom }}
    >
      <View className="flex-row gap-2.5">
        <Button
          title="Undo stroke"
          icon={Undo2}
          onPress={() => setStrokes(strokes.slice(0, -1))}
          {...toolProps}
        />
        <Button title="Clear" icon={Eraser} onPress={() => setStrokes([])} {...toolProps} />
      </View>
      <Button
        title={glyphIndex < glyphs.length - 1 ? 'Next character' : 'Submit'}
        isDisabled={strokes.length === 0}
        onPress={submitGlyph}
        className="mb-3"
      />
    </View>
  );
}

export function DrawingStep({
  question,
  answer,
  onAnswer,
  onNext,
}: StepControls & { question: DrawingQuestion }): ReactNode {
  const drawing = useDrawing(question, onAnswer);
  const { glyphs, glyphIndex, gradedGlyphs, isComplete, setStrokes } = drawing;
  const reviewedGlyph = isComplete ? gradedGlyphs[glyphIndex] : null;

  const feedbackHeight = useFeedbackHeight();
  const [area, setArea] = useState<LayoutRectangle>({ x: 0, y: 0, width: 0, height: 0 });
  const canvasSize = Math.max(
    MINIMUM_CANVAS_SIZE,
    Math.min(area.width, area.height - feedbackHeight),
  );

  return (
    <>
      <View className="flex-1 gap-2 px-gutter">
        <DrawingPrompt
          question={question}
          writtenText={glyphs.slice(0, gradedGlyphs.length).join('')}
        />
        {question.item.itemType === 'word' && (
          <GlyphStrip drawing={drawing} mode={question.exerciseType} />
        )}
        <View className="flex-1 items-center" onLayout={event => setArea(event.nativeEvent.layout)}>
          <DrawingCanvas
            key={glyphIndex}
            glyph={glyphs[glyphIndex]}
            mode={question.exerciseType}
            size={canvasSize}
            onSkip={onNext}
            strokes={(reviewedGlyph ?? drawing).strokes}
            grade={reviewedGlyph?.grade ?? null}
            onStrokeEnd={stroke => setStrokes(strokes => [...strokes, stroke])}
          />
          {!isComplete && <DrawingControls drawing={drawing} />}
        </View>
      </View>
      {answer && (
        <DrawingFeedback
          question={question}
          drawing={drawing}
          isCorrect={answer.isCorrect}
          onNext={onNext}
        />
      )}
    </>
  );
}
