import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {ActivityIndicator} from 'react-native';

import {AlertBanner} from '../../components/AlertBanner/AlertBanner';
import {BottomSheet} from '../../components/BottomSheet/BottomSheet';
import {IconAction} from '../../components/IconAction/IconAction';
import {IconTile} from '../../components/IconTile/IconTile';
import {ListCard} from '../../components/ListCard/ListCard';
import {ListRow} from '../../components/ListRow/ListRow';
import {SCREENS} from '../../constants/screenNames';
import {strings} from '../../constants/strings';
import {useAppTheme} from '../../hooks/useAppTheme';
import {useSession} from '../../hooks/useSession';
import {ExportFailureBanner} from './export/ExportFailureBanner';
import {FILE_FORMATS, useFileExport} from './export/useFileExport';

const {menu, offline, resources} = strings.spreadsheets;
const {formats} = strings.spreadsheets.export;

const FORMAT_ICONS = {
  xlsx: 'file-table-outline',
  csv: 'file-delimited-outline',
};

function MenuRow({icon, isDisabled, isLoading = false, ...rowProps}) {
  const {colors} = useAppTheme();
  return (
    <ListRow
      isSpacious
      aria-busy={isLoading}
      leading={
        <IconTile icon={icon} tone={isDisabled ? 'neutral' : 'primary'} />
      }
      titleColor={isDisabled ? 'onSurfaceVariant' : 'onSurface'}
      trailing={isLoading && <ActivityIndicator color={colors.primary} />}
      isDisabled={isDisabled}
      {...rowProps}
    />
  );
}

const MenuContent = observer(function MenuContent({resource, onClose}) {
  const navigation = useNavigation();
  const session = useSession();
  const {exportFile, runningFormat, error} = useFileExport({
    resource,
    baseName: `${resource}-${session.getToday()}`,
    onShared: onClose,
  });
  const isDisabled = session.isOffline || runningFormat !== null;

  function openImport() {
    onClose();
    navigation.navigate(SCREENS.recordImport, {resource});
  }

  return (
    <>
      {session.isOffline && (
        <AlertBanner icon="cloud-off-outline" message={offline} />
      )}
      {error && !session.isOffline && (
        <ExportFailureBanner error={error} onUseCsv={() => exportFile('csv')} />
      )}
      <ListCard>
        <MenuRow
          icon="tray-arrow-down"
          title={menu.importFile}
          support={menu.importSupport}
          hasChevron
          isDisabled={isDisabled}
          onPress={openImport}
        />
      </ListCard>
      <ListCard>
        {FILE_FORMATS.map((format, index) => (
          <MenuRow
            key={format}
            icon={FORMAT_ICONS[format]}
            title={menu.exportAs[format]}
            support={formats[format].support}
            hasDivider={index > 0}
            isLoading={format === runningFormat}
            isDisabled={isDisabled}
            onPress={() => exportFile(format)}
          />
        ))}
      </ListCard>
    </>
  );
});

/** The top bar action of the Buyers and Products tabs. Only admins see it. */
export const SpreadsheetMenu = observer(function SpreadsheetMenu({resource}) {
  const {isAdmin} = useSession();
  const [isVisible, setIsVisible] = useState(false);
  const closeSheet = () => setIsVisible(false);

  return (
    isAdmin && (
      <>
        <IconAction
          icon="file-swap-outline"
          label={menu.title}
          onPress={() => setIsVisible(true)}
        />
        <BottomSheet
          isVisible={isVisible}
          title={menu.title}
          subtitle={resources[resource].menuSubtitle}
          onDismiss={closeSheet}>
          <MenuContent resource={resource} onClose={closeSheet} />
        </BottomSheet>
      </>
    )
  );
});
