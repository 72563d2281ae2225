import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';

import { emailInputProps, nameInputProps, phoneInputProps } from '../../components/forms/inputProps';
import { FormTextField } from '../../components/forms/FormTextField';
import type { VisitDetails } from '../../domain/visit/types';

interface CustomerFieldsProps {
  control: Control<VisitDetails>;
  focusesName: boolean;
}

export function CustomerFields({ control, focusesName }: CustomerFieldsProps): ReactElement {
  return (
    <>
      <FormTextField
        control={control}
        name="customerName"
        label="Customer name"
        autoFocus={focusesName}
        // Leaving a field that focused itself is no mistake, so a blank name is reported on submit only.
        onBlur={undefined}
        {...nameInputProps}
      />
      <FormTextField
        control={control}
        name="siteAddress"
        label="Site address"
        {...nameInputProps}
        maxLength={300}
      />
      <FormTextField control={control} name="customerEmail" label="E-mail" {...emailInputProps} />
      <FormTextField control={control} name="customerPhone" label="Phone" {...phoneInputProps} />
    </>
  );
}
