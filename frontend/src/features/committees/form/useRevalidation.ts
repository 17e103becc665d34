import { useEffect } from 'react';
import { useWatch, type FieldPath, type FieldValues, type UseFormReturn } from 'react-hook-form';

/** Clears an error as it is corrected, which react-hook-form does only after a submission. */
export function useRevalidation<Input extends FieldValues, Output>({
  control,
  getFieldState,
  trigger,
}: UseFormReturn<Input, unknown, Output>) {
  const values = useWatch({ control });
  useEffect(() => {
    const names = Object.keys(values) as FieldPath<Input>[];
    const invalidNames = names.filter((name) => getFieldState(name).invalid);
    if (invalidNames.length > 0) void trigger(invalidNames);
  }, [getFieldState, trigger, values]);
}
