import {useNavigation} from '@react-navigation/native';
import isEmpty from 'lodash/isEmpty';

import {useRecordForm} from '../../hooks/useRecordForm';
import {useSession} from '../../hooks/useSession';
import {showToast} from '../../utils/showToast';

/**
 * A `useRecordForm` whose save applies to the whole app and closes the screen.
 *
 * @param {object} options Other options go to `useRecordForm`.
 * @param {(values: object) => object} options.getChanges Returns the settings to send.
 * @param {string} options.savedTitle
 */
export function useSettingsForm({getChanges, savedTitle, ...formOptions}) {
  const navigation = useNavigation();
  const session = useSession();

  return useRecordForm({
    ...formOptions,
    async updateRecord(api, values) {
      const changes = getChanges(values);
      if (!isEmpty(changes)) {
        session.replaceSettings(await api.settings.changeSettings(changes));
      }
    },
    onSaved() {
      showToast({title: savedTitle});
      navigation.goBack();
    },
  });
}
