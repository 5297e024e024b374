import {observer} from 'mobx-react-lite';
import {StyleSheet} from 'react-native';

import {ListCard} from '../../components/ListCard/ListCard';
import {SCREENS} from '../../constants/screenNames';
import {strings} from '../../constants/strings';
import {useRemoteRecord} from '../../hooks/useQuery';
import {useSession} from '../../hooks/useSession';
import {setupProgressQuery} from '../../models/settings/settingsQueries';
import {countDoneSteps, listSetupSteps} from '../../models/settings/setupSteps';
import {SettingsLinkRow} from './SettingsLinkRow';

const {checklist} = strings.settings;

/** Renders nothing until a step is known to be unfinished. */
export const SetupChecklistLink = observer(function SetupChecklistLink() {
  const {settings} = useSession();
  const progress = useRemoteRecord(setupProgressQuery).data;
  const steps = progress ? listSetupSteps(progress, settings) : [];
  const doneCount = countDoneSteps(steps);
  if (doneCount === steps.length) {
    return null;
  }
  return (
    <ListCard tone="primary" style={styles.card}>
      <SettingsLinkRow
        screenName={SCREENS.setupChecklist}
        icon="format-list-checks"
        tone="surface"
        title={checklist.link}
        titleColor="onPrimaryContainer"
        support={checklist.progress(doneCount, steps.length)}
        supportColor="onSurfaceBody"
      />
    </ListCard>
  );
});

const styles = StyleSheet.create({
  card: {overflow: 'hidden'},
});
