import {zodResolver} from '@hookform/resolvers/zod';
import {observer} from 'mobx-react-lite';
import {useEffect} from 'react';
import {useController, useForm} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';

import {FieldMessages} from '../../../components/FieldMessages/FieldMessages';
import {FormTextField} from '../../../components/FormTextField/FormTextField';
import {IconLabel} from '../../../components/IconLabel/IconLabel';
import {ListCard} from '../../../components/ListCard/ListCard';
import {RadioRow} from '../../../components/RadioRow/RadioRow';
import {ThemedButton} from '../../../components/ThemedButton/ThemedButton';
import {ThemedText} from '../../../components/ThemedText/ThemedText';
import {strings} from '../../../constants/strings';
import {useSession} from '../../../hooks/useSession';
import {FAILURE_REASONS, failureSchema} from './failureSchema';

const {failure: text, stop: stopText} = strings.routes;

const REASON_ICONS = {
  closed: 'store-off-outline',
  refused: 'hand-back-right-outline',
  no_access: 'boom-gate-outline',
  other: 'dots-horizontal-circle-outline',
};

export const FailureForm = observer(function FailureForm({
  submitLabel,
  isSaving,
  onSubmit,
  onTypedInputChange,
}) {
  const {isOffline} = useSession();
  const form = useForm({
    resolver: zodResolver(failureSchema),
    defaultValues: {failureReason: null, failureNote: ''},
  });
  const {field: reasonField, fieldState} = useController({
    control: form.control,
    name: 'failureReason',
  });
  const hasNote = Boolean(form.formState.dirtyFields.failureNote);

  useEffect(() => {
    onTypedInputChange(hasNote);
  }, [hasNote, onTypedInputChange]);

  return (
    <>
      <View style={styles.reasons}>
        <ThemedText variant="labelLarge" color="onSurfaceBody">
          {text.question}
        </ThemedText>
        <ListCard role="radiogroup" aria-label={text.question}>
          {FAILURE_REASONS.map((reason, index) => (
            <RadioRow
              key={reason}
              icon={REASON_ICONS[reason]}
              title={text.reasons[reason]}
              hasDivider={index > 0}
              isSelected={reason === reasonField.value}
              onPress={() => reasonField.onChange(reason)}
            />
          ))}
        </ListCard>
        <FieldMessages error={fieldState.error?.message} />
      </View>
      <FormTextField
        form={form}
        name="failureNote"
        label={text.note}
        isOptional={reasonField.value !== 'other'}
        returnKeyType="done"
      />
      <IconLabel
        icon={isOffline ? 'cloud-off-outline' : 'information-outline'}
        label={isOffline ? stopText.offline : text.hint}
      />
      <ThemedButton
        label={submitLabel}
        isLoading={isSaving}
        isDisabled={isOffline}
        onPress={form.handleSubmit(failure => onSubmit(failure))}
      />
    </>
  );
});

const styles = StyleSheet.create({
  reasons: {gap: 6},
});
