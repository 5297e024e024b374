import {zodResolver} from '@hookform/resolvers/zod';
import {useEffect, useState} from 'react';
import {useForm} from 'react-hook-form';

import {strings} from '../constants/strings';
import {describeError} from '../utils/describeError';
import {useAdapters} from './useAdapters';
import {useUnsavedChangesGuard} from './useUnsavedChangesGuard';
import {useWriteAction} from './useWriteAction';

function getFieldErrors(error, fieldErrorsByCode) {
  if (error.code !== 'validation_failed') {
    return Object.entries(fieldErrorsByCode[error.code] ?? {});
  }
  return Object.keys(error.details.fields ?? {}).map(fieldName => [
    fieldName,
    strings.common.forms.invalidValue,
  ]);
}

/**
 * The state of a form that creates or edits a record, for `FormScreen`. A failed
 * save keeps the input, and a repeated one never creates a second record.
 *
 * @param {object} options
 * @param {import('zod').ZodType} options.schema Its output is passed on as `values`.
 * @param {object} options.defaultValues
 * @param {string} [options.recordId]
 * @param {(api, values, idempotencyKey) => Promise} [options.createRecord] Used without `recordId`.
 * @param {(api, values, recordId) => Promise} options.updateRecord
 * @param {string[]} [options.changedResources]
 * @param {Record<string, Record<string, string>>} [options.fieldErrorsByCode]
 * @param {Record<string, string>} [options.messagesByCode] For errors of no field.
 * @param {(record: object, values: object) => void} options.onSaved Runs once the screen may close.
 */
export function useRecordForm({
  schema,
  defaultValues,
  recordId,
  createRecord,
  updateRecord,
  changedResources,
  fieldErrorsByCode = {},
  messagesByCode,
  onSaved,
}) {
  const form = useForm({resolver: zodResolver(schema), defaultValues});
  const [idempotencyKey] = useState(useAdapters().createUuid);
  const [saveError, setSaveError] = useState(null);
  const [outcome, setOutcome] = useState(null);
  const unsavedChangesDialog = useUnsavedChangesGuard(
    form.formState.isDirty && !outcome,
  );

  async function saveRecord(api, values) {
    setSaveError(null);
    if (recordId || !createRecord) {
      return updateRecord(api, values, recordId);
    }
    try {
      return await createRecord(api, values, idempotencyKey);
    } catch (error) {
      // An earlier attempt was stored, its response was lost, and the input changed since.
      if (error.code === 'idempotency_key_reused') {
        return updateRecord(api, values, error.details.id);
      }
      throw error;
    }
  }

  function showError(error) {
    const fieldErrors = getFieldErrors(error, fieldErrorsByCode).filter(
      ([fieldName]) => fieldName in defaultValues,
    );
    for (const [fieldName, message] of fieldErrors) {
      form.setError(fieldName, {message}, {shouldFocus: true});
    }
    setSaveError(fieldErrors.length === 0 ? error : null);
  }

  const {runAction, isRunning} = useWriteAction({
    sendRequest: saveRecord,
    changedResources,
    onSuccess: (record, values) =>
      setOutcome({complete: () => onSaved(record, values)}),
    onError: showError,
  });

  // The guard lifts in the render that sets `outcome`, so leaving waits for it.
  useEffect(() => {
    outcome?.complete();
  }, [outcome]);

  return {
    form,
    submitForm: form.handleSubmit(values => runAction(values)),
    isSaving: isRunning || outcome !== null,
    saveError,
    saveErrorMessage: saveError && describeError(saveError, messagesByCode),
    clearSaveError: () => setSaveError(null),
    unsavedChangesDialog,
    /** Runs `leaveScreen` without asking about unsaved changes, as after a delete. */
    closeForm: leaveScreen => setOutcome({complete: leaveScreen}),
  };
}
