import { listCurrencies } from '@daybyday/core';
import { useMemo, type ReactElement } from 'react';
import { SelectField, type SelectFieldProps } from '../../components';

export type CurrencyFieldProps = Omit<SelectFieldProps<string>, 'options' | 'label'>;

export function CurrencyField(props: CurrencyFieldProps): ReactElement {
  const options = useMemo(
    () =>
      listCurrencies().map(({ code, name, countryNames }) => ({
        value: code,
        label: `${code} · ${name}`,
        keywords: countryNames.join(' '),
      })),
    [],
  );
  return <SelectField label="Currency" options={options} {...props} />;
}
