// A place name that is typed freely or picked from suggestions.
import type { Place } from '../../config/places';
import { findPlace, searchPlaces } from '../../helpers/places';
import { MAX_PLACE_NAME_LENGTH } from '../../helpers/requestSchema';
import { t } from '../../strings';
import { ChoiceChips, Column, TextField } from '../ui';

interface PlaceFieldProps {
  label: string;
  placeholder?: string;
  places: readonly Place[];
  value: string;
  onChangeText: (name: string) => void;
  /** Called with the tapped suggestion, or with the place whose full name was typed. */
  onPick: (place: Place) => void;
  error?: string;
}

export function PlaceField({ places, onChangeText, onPick, ...fieldProps }: PlaceFieldProps) {
  // A complete name offers the whole list again, so that a wrong pick takes one tap to change.
  const suggestions = findPlace(places, fieldProps.value)
    ? places
    : searchPlaces(places, fieldProps.value);

  function handleTextChange(text: string): void {
    onChangeText(text);
    const place = findPlace(places, text);
    if (place) {
      onPick(place);
    }
  }

  return (
    <Column gap="sm">
      <TextField
        {...fieldProps}
        maxLength={MAX_PLACE_NAME_LENGTH}
        returnKeyType="done"
        onChangeText={handleTextChange}
      />
      {suggestions.length > 0 && (
        <ChoiceChips
          isScrollable
          label={t('requests.form.suggestions')}
          options={suggestions.map(({ name }) => ({ value: name, label: name }))}
          value={fieldProps.value}
          onChange={handleTextChange}
        />
      )}
    </Column>
  );
}
