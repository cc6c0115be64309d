import { valibotResolver } from '@hookform/resolvers/valibot';
import { Controller, useForm } from 'react-hook-form';
import { View } from 'react-native';
import * as v from 'valibot';
import { Button } from '@/components/ui/button';
import { FieldError, SearchField } from '@/components/ui/search-field';
import { normalizePostcode } from '@/lib/postcode';

const FORMAT_MESSAGE = 'That isn’t a full UK postcode. It should look like SW1A\u00a01AA.';

const PostcodeFormSchema = v.object({
  postcode: v.pipe(v.string(), v.transform(normalizePostcode), v.string(FORMAT_MESSAGE)),
});

/** Calls `onSubmit(postcode)` only with a normalized postcode, and `onEdit()` when the text changes. */
export function PostcodeForm({ onSubmit, onEdit }) {
  const { control, handleSubmit, formState } = useForm({
    resolver: valibotResolver(PostcodeFormSchema),
    defaultValues: { postcode: '' },
  });
  const submitForm = handleSubmit(({ postcode }) => onSubmit(postcode));
  const errorMessage = formState.errors.postcode?.message;

  return (
    <View className="gap-1.5">
      <View className="flex-row gap-2.5">
        <Controller
          control={control}
          name="postcode"
          render={({ field }) => (
            <SearchField
              label="Postcode"
              icon="map-pin"
              className="flex-1"
              autoCapitalize="characters"
              autoComplete="postal-code"
              isInvalid={Boolean(errorMessage)}
              value={field.value}
              onChangeText={(text) => {
                field.onChange(text);
                onEdit();
              }}
              onBlur={field.onBlur}
              onSubmitEditing={() => submitForm()}
            />
          )}
        />
        <Button label="Find" isBusy={formState.isSubmitting} onPress={() => submitForm()} />
      </View>
      {errorMessage ? <FieldError message={errorMessage} /> : null}
    </View>
  );
}
