import {useState} from 'react';
import {StyleSheet} from 'react-native';

import {ListCard} from '../../components/ListCard/ListCard';
import {MapAppSheet} from '../../components/MapAppSheet/MapAppSheet';
import {strings} from '../../constants/strings';
import {spacing} from '../../constants/theme';
import {useMapAppSelection} from '../../hooks/useMapAppSelection';
import {SettingsLinkRow} from './SettingsLinkRow';

const {mapApp, names} = strings.navigationApps;

/** Renders nothing unless the phone has several map apps. */
export function MapAppCard() {
  const {selection, chooseMapApp} = useMapAppSelection();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  if (!selection || selection.mapApps.length < 2) {
    return null;
  }
  return (
    <ListCard style={styles.card}>
      <SettingsLinkRow
        icon="navigation-variant-outline"
        title={mapApp}
        support={names[selection.pointApp.id]}
        onPress={() => setIsSheetVisible(true)}
      />
      <MapAppSheet
        isVisible={isSheetVisible}
        selection={selection}
        onChoose={chooseMapApp}
        onDismiss={() => setIsSheetVisible(false)}
      />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  card: {marginTop: spacing.md, overflow: 'hidden'},
});
