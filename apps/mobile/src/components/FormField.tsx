import type { ReactNode } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { InputBox, type InputBoxProps } from './InputBox';
import { Typography } from './Typography';

interface FormFieldProps<Fields extends FieldValues> extends InputBoxProps {
  control: Control<Fields>;
  name: Path<Fields>;
}

/** A text field with its label above and its error below. */
export function FormField<Fields extends FieldValues>({
  control,
  name,
  ...inputProps
}: FormFieldProps<Fields>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const errorMessage = fieldState.error?.message;
  useAnnouncement(errorMessage);
  return (
    <View className="gap-2">
      <Typography variant="label" color="tertiary" aria-hidden>
        {inputProps.label}
      </Typography>
      <InputBox
        ref={field.ref}
        submitBehavior="blurAndSubmit"
        enterKeyHint="done"
        value={field.value}
        onChangeText={text => field.onChange(text.replaceAll('\n', ' '))}
        isInvalid={fieldState.invalid}
        {...inputProps}
      />
      {errorMessage !== undefined && (
        <Typography variant="caption" color="danger" role="alert">
          {errorMessage}
        </Typography>
      )}
    </View>
  );
}
