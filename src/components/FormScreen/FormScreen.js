import {observer} from 'mobx-react-lite';
import {StyleSheet} from 'react-native';

import {strings} from '../../constants/strings';
import {spacing} from '../../constants/theme';
import {useSession} from '../../hooks/useSession';
import {ActionFooter} from '../ActionFooter/ActionFooter';
import {AlertBanner} from '../AlertBanner/AlertBanner';
import {ScreenContainer} from '../ScreenContainer/ScreenContainer';
import {ScreenScrollView} from '../ScreenScrollView/ScreenScrollView';
import {ThemedButton} from '../ThemedButton/ThemedButton';
import {UnsavedChangesDialog} from '../UnsavedChangesDialog/UnsavedChangesDialog';

/**
 * The frame of a form: fields, the failure of the last save, Save (disabled
 * offline) and the question before leaving. Other props go to `ScreenContainer`.
 *
 * @param {object} props
 * @param {object} props.recordForm The result of `useRecordForm`.
 * @param {string} props.saveLabel
 * @param {() => void} [props.onSave] Replaces submitting, for a check that comes first.
 * @param {React.ReactNode} [props.summary] Shown beside Save.
 * @param {{actionLabel: string, onAction: () => void}} [props.errorAction] A way out of the failure.
 * @param {React.Ref} [props.scrollRef]
 */
export const FormScreen = observer(function FormScreen({
  recordForm,
  saveLabel,
  onSave = recordForm.submitForm,
  summary,
  errorAction,
  scrollRef,
  children,
  ...screenProps
}) {
  const {isOffline} = useSession();
  const {saveErrorMessage, isSaving, unsavedChangesDialog} = recordForm;

  const footer = (
    <>
      {saveErrorMessage && !isOffline && (
        <AlertBanner
          tone="error"
          title={strings.common.forms.saveFailedTitle}
          message={saveErrorMessage}
          style={styles.failure}
          {...errorAction}
        />
      )}
      <ActionFooter summary={summary} layout={summary ? 'inline' : 'stacked'}>
        <ThemedButton
          label={saveLabel}
          isLoading={isSaving}
          isDisabled={isOffline}
          onPress={() => onSave()}
        />
      </ActionFooter>
    </>
  );

  return (
    <ScreenContainer footer={footer} {...screenProps}>
      <ScreenScrollView ref={scrollRef}>{children}</ScreenScrollView>
      <UnsavedChangesDialog {...unsavedChangesDialog} />
    </ScreenContainer>
  );
});

const styles = StyleSheet.create({
  failure: {marginHorizontal: spacing.lg, marginVertical: spacing.sm},
});
