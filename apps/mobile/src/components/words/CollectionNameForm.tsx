import { collectionFieldsSchema } from '@akson/collection-format';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { DURATIONS } from '../../theme/tokens';
import { Button } from '../Button';
import { FormField } from '../FormField';

interface CollectionNameFormProps {
  initialName?: string;
  submitTitle: string;
  onSubmit: (name: string) => void;
}

export function CollectionNameForm({
  initialName = '',
  submitTitle,
  onSubmit,
}: CollectionNameFormProps): ReactNode {
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(collectionFieldsSchema),
    defaultValues: { name: initialName },
  });

  // Android shows no keyboard for autoFocus, because a sheet's window is not focusable yet.
  useEffect(() => {
    const timer = setTimeout(() => setFocus('name'), DURATIONS.transition);
    return () => clearTimeout(timer);
  }, [setFocus]);

  const submitForm = handleSubmit(({ name }) => onSubmit(name));
  return (
    <>
      <FormField
        control={control}
        name="name"
        label="Collection name"

        onSubmitEditing={() => submitForm()}
      />
      <Button title={submitTitle} onPress={submitForm} />
    </>
  );
}
