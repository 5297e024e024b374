import {zodResolver} from '@hookform/resolvers/zod';
import {observer} from 'mobx-react-lite';
import {useEffect, useState} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {Platform, StyleSheet, View} from 'react-native';

import {strings} from '../../constants/strings';
import {radii, spacing} from '../../constants/theme';
import {useSession} from '../../hooks/useSession';
import {parseCoordinates} from '../../utils/parseCoordinates';
import {FieldPair} from '../FieldPair/FieldPair';
import {FormTextField} from '../FormTextField/FormTextField';
import {LocationMap} from '../LocationMap/LocationMap';
import {OfflineBanner} from '../OfflineBanner/OfflineBanner';
import {TextField} from '../TextField/TextField';
import {ThemedButton} from '../ThemedButton/ThemedButton';
import {coordinatesSchema} from './coordinatesSchema';

const {coordinates, save} = strings.capture;

// iOS's numeric keypads have no minus sign.
const DEGREES_KEYBOARD =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

export const CoordinatesForm = observer(function CoordinatesForm({
  isSaving,
  onSubmit,
  onTypedInputChange,
}) {
  const {isOffline} = useSession();
  const [pastedText, setPastedText] = useState('');
  const form = useForm({
    resolver: zodResolver(coordinatesSchema),
    defaultValues: {lat: '', lng: ''},
  });
  const fieldValues = useWatch({control: form.control});
  const {data: location} = coordinatesSchema.safeParse(fieldValues);
  const hasPasteError =
    pastedText.trim() !== '' && !parseCoordinates(pastedText);
  const hasTypedInput = [pastedText, fieldValues.lat, fieldValues.lng].some(
    Boolean,
  );

  useEffect(() => {
    onTypedInputChange(hasTypedInput);
  }, [hasTypedInput, onTypedInputChange]);

  function fillFromPastedText(text) {
    setPastedText(text);
    const pastedLocation = parseCoordinates(text);
    if (pastedLocation) {
      form.setValue('lat', String(pastedLocation.lat));
      form.setValue('lng', String(pastedLocation.lng));
      form.trigger();
    }
  }

  return (
    <>
      <OfflineBanner />
      <TextField
        label={coordinates.link}
        placeholder={coordinates.linkPlaceholder}
        icon="link-variant"
        autoCapitalize="none"
        autoCorrect={false}
        value={pastedText}
        onChangeText={fillFromPastedText}
        error={hasPasteError ? coordinates.linkWithoutCoordinates : undefined}
      />
      <FieldPair>
        <FormTextField
          form={form}
          name="lat"
          nextName="lng"
          label={coordinates.lat}
          placeholder={coordinates.latPlaceholder}
          keyboardType={DEGREES_KEYBOARD}
        />
        <FormTextField
          form={form}
          name="lng"
          label={coordinates.lng}
          placeholder={coordinates.lngPlaceholder}
          keyboardType={DEGREES_KEYBOARD}
          returnKeyType="done"
        />
      </FieldPair>
      {location && (
        <View style={styles.mapFrame}>
          <LocationMap {...location} style={styles.map} />
        </View>
      )}
      <ThemedButton
        icon="check"
        label={save}
        isLoading={isSaving}
        isDisabled={isOffline}
        onPress={form.handleSubmit(values => onSubmit(values))}
        style={styles.save}
      />
    </>
  );
});

const styles = StyleSheet.create({
  mapFrame: {borderRadius: radii.card, overflow: 'hidden'},
  map: {height: 136},
  save: {marginTop: spacing.xs},
});
