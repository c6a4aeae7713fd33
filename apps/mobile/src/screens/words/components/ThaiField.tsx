import type { WordFields } from '@akson/collection-format';
import KeyboardIcon from 'lucide-react-native/icons/keyboard';
import { useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { Keyboard, View } from 'react-native';
import { FormField } from '../../../components/FormField';
import { Icon } from '../../../components/Icon';
import { PressableSurface } from '../../../components/PressableSurface';
import { Typography } from '../../../components/Typography';
import { ThaiKeypad } from './ThaiKeypad';

/** The Thai text field, with a keypad for phones that have no Thai keyboard. */
export function ThaiField({ control }: { control: Control<WordFields> }): ReactNode {
  const { field } = useController({ control, name: 'thai' });
  const [isKeypadOpen, setIsKeypadOpen] = useState(false);
  const color = isKeypadOpen ? 'brand' : 'secondary';

  function toggleKeypad(): void {
    Keyboard.dismiss();
    setIsKeypadOpen(!isKeypadOpen);
  }

  return (
    <View className="gap-2">
      <FormField
        control={control}
        name="thai"
        label="Thai text"
        isThai
        multiline
        autoCapitalize="none"
        autoCorrect={false}
        onFocus={() => setIsKeypadOpen(false)}
        trailing={
          <PressableSurface
            label="Thai letters"
            aria-expanded={isKeypadOpen}
            onPress={toggleKeypad}
            className="min-h-target items-center justify-center px-3"
          >
            <Icon icon={KeyboardIcon} size={20} color={color} />
            <Typography variant="badge" color={color}>
              Letters
            </Typography>
          </PressableSurface>
        }
      />
      {isKeypadOpen && (
        <ThaiKeypad
          onInsert={text => field.onChange(field.value + text)}
          onBackspace={() => field.onChange(field.value.slice(0, -1))}
        />
      )}
    </View>
  );
}
