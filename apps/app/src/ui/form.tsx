import { yupResolver } from '@hookform/resolvers/yup';
import type { ErrorBody } from '@sis/contract/errors';
import { type ReactNode, useState } from 'react';
import {
  type DefaultValues,
  type FieldError,
  type FieldValues,
  get,
  type Path,
  type PathValue,
  useForm as useHookForm,
  useWatch,
} from 'react-hook-form';
import type { AnyObjectSchema, InferType } from 'yup';
import { getErrorMessage } from '../i18n/error-texts.ts';
import { getValidationMessage } from '../i18n/validation-texts.ts';
import { Banner } from './banner.tsx';
import type { FieldProps } from './field.tsx';

/** Where a form keeps what was typed; `useDraft(key)` provides one. */
export interface Draft<Values> {
  value: Values | undefined;
  save: (value: Values) => void;
  discard: () => void;
}

interface FormOptions<Schema extends AnyObjectSchema> {
  /** A route's input schema, or a `.pick()` or `.omit()` of it. */
  schema: Schema;
  initialValues: InferType<Schema>;
  /** Gets the validated values. A failed request that it throws is shown in the form. */
  onSubmit: (values: InferType<Schema>) => Promise<unknown>;
  draft?: Draft<InferType<Schema>>;
}

export interface Form<Values extends FieldValues> {
  values: Values;
  bindField: <Name extends Path<Values>>(
    name: Name,
  ) => Omit<FieldProps<PathValue<Values, Name>>, 'label'>;
  setValue: <Name extends Path<Values>>(name: Name, value: PathValue<Values, Name>) => void;
  submit: () => Promise<void>;
  isSubmitting: boolean;
  isDirty: boolean;
  /** The message of a failure that belongs to no field. */
  error: string | undefined;
}

function describeFailure(failure: Partial<ErrorBody>): string {
  const reason = failure.code === 'invalid_input' && failure.params?.reason;
  return reason ? getValidationMessage(String(reason)) : getErrorMessage(failure);
}

/** Connects react-hook-form to the contract's schemas, the kit's fields and the server's errors. */
export function useForm<Schema extends AnyObjectSchema>({
  schema,
  initialValues,
  onSubmit,
  draft,
}: FormOptions<Schema>): Form<InferType<Schema>> {
  type Values = InferType<Schema>;
  const form = useHookForm<Values>({
    resolver: yupResolver(schema),
    defaultValues: { ...initialValues, ...draft?.value } as DefaultValues<Values>,
  });
  const values = useWatch({ control: form.control }) as Values;
  const { errors, isSubmitted, isSubmitting, isDirty } = form.formState;
  const [failure, setFailure] = useState<Partial<ErrorBody> | null>(null);
  const isFieldFailure = failure?.field !== undefined && failure.field in values;

  const setValue: Form<Values>['setValue'] = (name, value) => {
    form.setValue(name, value, { shouldDirty: true, shouldValidate: isSubmitted });
    setFailure(null);
    draft?.save(form.getValues());
  };

  function getFieldError(name: string): string | undefined {
    if (isFieldFailure && failure.field === name) {
      return describeFailure(failure);
    }
    const schemaMessage = (get(errors, name) as FieldError | undefined)?.message;
    return schemaMessage && getValidationMessage(schemaMessage);
  }

  const validateAndSubmit = form.handleSubmit(async (validValues) => {
    setFailure(null);
    try {
      await onSubmit(validValues);
      draft?.discard();
    } catch (error) {
      setFailure(error as Partial<ErrorBody>);
    }
  });

  return {
    values,
    setValue,
    bindField: (name) => ({
      value: get(values, name),
      onChange: (value) => setValue(name, value),
      error: getFieldError(name),
    }),
    async submit() {
      if (!isSubmitting) {
        await validateAndSubmit();
      }
    },
    isSubmitting,
    isDirty,
    error: failure && !isFieldFailure ? getErrorMessage(failure) : undefined,
  };
}

export function FormError({ message }: { message: string | undefined }): ReactNode {
  return message ? <Banner tone="danger" message={message} /> : null;
}
