import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useState} from 'react';

import {ActionFooter} from '../../../components/ActionFooter/ActionFooter';
import {BottomSheet} from '../../../components/BottomSheet/BottomSheet';
import {ButtonRow} from '../../../components/ButtonRow/ButtonRow';
import {ThemedButton} from '../../../components/ThemedButton/ThemedButton';
import {strings} from '../../../constants/strings';
import {OtherRouteList} from './OtherRouteList';

const text = strings.planner.sequence;

/** The actions under one route of a day, which is saved from the day's own step. */
export const DayRouteFooter = observer(function DayRouteFooter({draft, route}) {
  const navigation = useNavigation();
  const [isSwapping, setIsSwapping] = useState(false);

  function swapWithRoute(otherRoute) {
    setIsSwapping(false);
    draft.swapDrivers(route, otherRoute);
  }

  return (
    <ActionFooter>
      <ButtonRow>
        <ThemedButton
          variant="outlined"
          icon="swap-horizontal"
          label={text.swap}
          onPress={() => setIsSwapping(true)}
        />
        <ThemedButton
          icon="check"
          label={strings.common.done}
          onPress={() => navigation.goBack()}
        />
      </ButtonRow>
      <BottomSheet
        isVisible={isSwapping}
        onDismiss={() => setIsSwapping(false)}
        title={text.swap}
        subtitle={text.swapSubtitle(route.driver.displayName)}>
        <OtherRouteList draft={draft} route={route} onSelect={swapWithRoute} />
      </BottomSheet>
    </ActionFooter>
  );
});
