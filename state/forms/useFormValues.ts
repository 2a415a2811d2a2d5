import {zodResolver} from '@hookform/resolvers/zod';
import {useRef, useState} from 'react';
import {
  useForm,
  useWatch,
  type DefaultValues,
  type Resolver,
} from 'react-hook-form';
import type * as z from 'zod';

export interface FormValues {
  /** The ID of the record that the form saves. */
  id: string;
  /** The chosen section, whose deletion deletes the draft. Empty if none. */
  sectionId?: string;
}

/**
 * A form's values, and those that differ from its defaults. `formState.isDirty`
 * does not serve: it misses `setValue`, and lags until the next render.
 */
export function useFormValues<Values extends FormValues, Output>(
  schema: z.ZodType<Output, Values>,
  getInitialValues: () => Values,
) {
  const [initialValues] = useState(getInitialValues);
  const defaults = useRef(initialValues);
  const methods = useForm<Values, unknown, Output>({
    defaultValues: initialValues as DefaultValues<Values>,
    resolver: zodResolver(schema) as Resolver<Values, unknown, Output>,
  });

  /** Ignores `id`, which a form for a new record generates on each mount. */
  function getChanges(values: Partial<Values> = methods.getValues()) {
    const changes = Object.entries(defaults.current).flatMap(([name, base]) => {
      const value = values[name as keyof Values];
      const isChanged =
        value !== undefined && JSON.stringify(value) !== JSON.stringify(base);
      return isChanged && name !== 'id' ? [[name, value]] : [];
    });
    return Object.fromEntries(changes) as Partial<Values>;
  }

  function hasChanges(): boolean {
    return Object.keys(getChanges()).length > 0;
  }

  /** Returns the function that brings the previous values back. */
  function replaceValues(values: Values, defaultValues = values): () => void {
    const previous = {values: methods.getValues(), defaults: defaults.current};
    defaults.current = defaultValues;
    methods.reset(values);
    return () => replaceValues(previous.values, previous.defaults);
  }

  /** Fields that the user has changed keep their values. */
  function updateDefaultValues(updates: Partial<Values>) {
    const changes = getChanges();
    defaults.current = {...defaults.current, ...updates};
    methods.setValues({...updates, ...changes});
  }

  return {
    methods,
    isDirty: useWatch({control: methods.control, compute: hasChanges}),
    getChanges,
    hasChanges,
    replaceValues,
    updateDefaultValues,
  };
}
