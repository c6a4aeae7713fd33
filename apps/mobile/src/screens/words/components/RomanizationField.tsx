import type { WordFields } from '@akson/collection-format';
import { romanizeWord } from '@akson/thai';
import { useDeferredValue, useMemo, type ReactNode } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { FormField } from '../../../components/FormField';
import { Typography } from '../../../components/Typography';

/** Offers the reading of the Thai field, since a phone keyboard has no ɔ or ʉ. */
export function RomanizationField({ control }: { control: Control<WordFields> }): ReactNode {
  const { field } = useController({ control, name: 'romanization' });
  const thai = useDeferredValue(useWatch({ control, name: 'thai' }));
  const suggestion = useMemo(() => romanizeWord(thai), [thai]);
  return (
    <View className="gap-1">
      <FormField
        control={control}
        name="romanization"
        label="Romanisation (optional)"
        multiline
        autoCapitalize="none"
        autoCorrect={false}
      />
      {Boolean(suggestion) && suggestion !== field.value && (
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Chip title={`Use ${suggestion}`} onPress={() => field.onChange(suggestion)} />
          <Typography variant="caption" color="tertiary">
            Worked out from the spelling
          </Typography>
        </View>
      )}
    </View>
  );
}
