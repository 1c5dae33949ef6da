import { lazy, Suspense, useState } from 'react';
import { useController } from 'react-hook-form';
import { SelectRow } from '../../components';
import { useLocale } from '../../hooks';

// Lazy, because the sheet imports the 4 MB city list, which most launches never need.
const CitySheet = lazy(() => import('./CitySheet'));

export function CityField({ control, context }) {
  const { t, formatCity } = useLocale();
  const { field, fieldState } = useController({ control, name: 'city' });
  const [isOpen, setIsOpen] = useState(false);
  const label = t('city.question', { context });

  return (
    <>
      <SelectRow
        label={label}
        valueText={field.value && formatCity(field.value)}
        error={fieldState.error}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Suspense>
          <CitySheet title={label} onSelect={field.onChange} onClose={() => setIsOpen(false)} />
        </Suspense>
      )}
    </>
  );
}
