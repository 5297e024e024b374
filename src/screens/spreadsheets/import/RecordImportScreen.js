import {observer} from 'mobx-react-lite';
import {getEnv} from 'mobx-state-tree';
import {useEffect, useState} from 'react';

import {ScreenContainer} from '../../../components/ScreenContainer/ScreenContainer';
import {strings} from '../../../constants/strings';
import {useSession} from '../../../hooks/useSession';
import {useWriteAction} from '../../../hooks/useWriteAction';
import {RecordImportStore} from '../../../models/spreadsheets/RecordImportStore';
import {describeError} from '../../../utils/describeError';
import {showToast} from '../../../utils/showToast';
import {ImportFailure} from './ImportFailure';
import {ImportFooter} from './ImportFooter';
import {ImportIntro} from './ImportIntro';
import {ImportPreview} from './ImportPreview';
import {ImportResult} from './ImportResult';

const {preview, resources} = strings.spreadsheets;

const STAGE_VIEWS = {
  intro: ImportIntro,
  failure: ImportFailure,
  preview: ImportPreview,
  result: ImportResult,
};

function getStage({error, fileName, report}) {
  if (report?.isStored) {
    return 'result';
  }
  if (error) {
    return 'failure';
  }
  return fileName === null ? 'intro' : 'preview';
}

function showOutdatedToast() {
  showToast({
    type: 'error',
    title: preview.outdatedTitle,
    message: preview.outdatedMessage,
  });
}

// Without a response, the server may or may not have stored the rows.
function showFailureToast(error) {
  showToast({
    type: 'error',
    title: preview.unconfirmedTitle,
    message: `${describeError(error)} ${preview.unconfirmedMessage}`,
  });
}

export const RecordImportScreen = observer(function RecordImportScreen({
  route,
}) {
  const {resource} = route.params;
  const session = useSession();
  const [store] = useState(() =>
    RecordImportStore.create({resource}, getEnv(session)),
  );
  const importAction = useWriteAction({
    sendRequest: store.importRows,
    changedResources: [resource],
    onSuccess: isStored => !isStored && showOutdatedToast(),
    onError: showFailureToast,
  });
  useEffect(() => store.abortPreview, [store]);

  const stage = getStage(store);
  const StageView = STAGE_VIEWS[stage];
  return (
    <ScreenContainer
      title={resources[resource].importTitle}
      subtitle={stage === 'preview' ? preview.subtitle : undefined}
      footer={
        <ImportFooter stage={stage} store={store} importAction={importAction} />
      }>
      <StageView
        store={store}
        isDisabled={session.isOffline || importAction.isRunning}
      />
    </ScreenContainer>
  );
});
