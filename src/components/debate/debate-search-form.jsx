import { valibotResolver } from '@hookform/resolvers/valibot';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { Keyboard, View } from 'react-native';
import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/panel';
import { PillGroup } from '@/components/ui/pill-group';
import { SearchField } from '@/components/ui/search-field';
import { useToday } from '@/hooks/use-device';
import { buildSearchFilters, DebateSearchSchema, getDefaultSearchValues } from '@/lib/debate-search';
import { DateField } from './date-field';

const HOUSE_OPTIONS = [
  { value: 'both', label: 'Both Houses' },
  { value: 'commons', label: 'Commons' },
  { value: 'lords', label: 'Lords' },
];
const PERIOD_OPTIONS = [
  { value: 'any', label: 'Any time' },
  { value: 'month', label: 'Past month' },
  { value: 'year', label: 'Past year' },
  { value: 'custom', label: 'Custom' },
];
const DATE_FIELDS = [
  { name: 'startDate', label: 'Start date' },
  { name: 'endDate', label: 'End date' },
];

/** Calls `onSearch(filters)` for valid input, and `onSearch(null)` once the results no longer match the form. */
export function DebateSearchForm({ onSearch }) {
  const today = useToday();
  const { control, handleSubmit, getValues, trigger, resetField } = useForm({
    resolver: valibotResolver(DebateSearchSchema),
    // With the default mode, an invalid query would skip the check of the dates.
    criteriaMode: 'all',
    defaultValues: getDefaultSearchValues(today),
  });
  const period = useWatch({ control, name: 'period' });

  const submitSearch = handleSubmit(
    (values) => {
      Keyboard.dismiss();
      onSearch(buildSearchFilters(values, today));
    },
    () => onSearch(null),
  );

  function changeQuery(field, text) {
    if (text !== '') return field.onChange(text);
    resetField('query');
    return onSearch(null);
  }

  // A filter applies at once if there is a query; otherwise only the order of the dates is checked.
  function changeFilter(field, value) {
    field.onChange(value);
    return getValues('query') === '' ? trigger('endDate') : submitSearch();
  }

  return (
    <View className="gap-1 pb-1.5">
      {/* With `items-start`, Yoga would grow the field to the height of both lines when the button wraps. */}
      <View className="flex-row flex-wrap gap-2.5 pb-0.5">
        <Controller
          control={control}
          name="query"
          render={({ field, fieldState }) => (
            <SearchField
              label="Word or phrase"
              className="grow-[99] basis-48"
              value={field.value}
              errorMessage={fieldState.error?.message}
              onChangeText={(text) => changeQuery(field, text)}
              onSubmitEditing={submitSearch}
            />
          )}
        />
        <Button label="Search" className="grow self-start" onPress={submitSearch} />
      </View>
      <Controller
        control={control}
        name="house"
        render={({ field }) => (
          <PillGroup
            label="House"
            options={HOUSE_OPTIONS}
            house={field.value === 'lords' ? 'lords' : 'commons'}
            value={field.value}
            onChange={(value) => changeFilter(field, value)}
          />
        )}
      />
      <Controller
        control={control}
        name="period"
        render={({ field }) => (
          <PillGroup
            label="Dates"
            options={PERIOD_OPTIONS}
            value={field.value}
            onChange={(value) => changeFilter(field, value)}
          />
        )}
      />
      {period === 'custom' && (
        <RowGroup className="mb-1 mt-0.5">
          {DATE_FIELDS.map(({ name, label }) => (
            <Controller
              key={name}
              control={control}
              name={name}
              render={({ field, fieldState }) => (
                <DateField
                  label={label}
                  value={field.value}
                  maximumDate={today}
                  errorMessage={fieldState.error?.message}
                  onChange={(value) => changeFilter(field, value)}
                />
              )}
            />
          ))}
        </RowGroup>
      )}
    </View>
  );
}
