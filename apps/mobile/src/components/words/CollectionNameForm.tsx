import { collectionFieldsSchema } from '@akson/collection-format';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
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
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(collectionFieldsSchema),
    defaultValues: { name: initialName },
  });
  const submitForm = handleSubmit(({ name }) => onSubmit(name));
  return (
    <>
      <FormField
        control={control}
        name="name"
        label="Collection name"
        autoFocus

        onSubmitEditing={() => submitForm()}
      />
      <Button title={submitTitle} onPress={submitForm} />
    </>
  );
}
