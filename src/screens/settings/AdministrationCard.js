import {observer} from 'mobx-react-lite';
import {StyleSheet} from 'react-native';

import {ListCard} from '../../components/ListCard/ListCard';
import {LocationMap} from '../../components/LocationMap/LocationMap';
import {SCREENS} from '../../constants/screenNames';
import {strings} from '../../constants/strings';
import {useRemoteRecord} from '../../hooks/useQuery';
import {useSession} from '../../hooks/useSession';
import {formatTimeZone} from '../../models/settings/regionalOptions';
import {userCountsQuery} from '../../models/settings/settingsQueries';
import {joinFacts} from '../../utils/joinFacts';
import {SettingsLinkRow} from './SettingsLinkRow';

const {administration, depot, organization} = strings.settings;

function summarizeOrganization({currencyCode, timeZone, distanceUnit}) {
  const unitName = organization.distanceUnits[distanceUnit].toLowerCase();
  return joinFacts(currencyCode, formatTimeZone(timeZone), unitName);
}

export const AdministrationCard = observer(function AdministrationCard() {
  const {settings} = useSession();
  const userCounts = useRemoteRecord(userCountsQuery).data;
  const hasDepot = settings.depotLat !== null;

  return (
    <ListCard style={styles.card}>
      {hasDepot && (
        <LocationMap
          lat={settings.depotLat}
          lng={settings.depotLng}
          markerKind="depot"
          style={styles.map}
        />
      )}
      <SettingsLinkRow
        screenName={SCREENS.depotEdit}
        icon="warehouse"
        tone={hasDepot ? 'primary' : 'warning'}
        title={
          hasDepot ? settings.depotLabel || depot.title : depot.missingTitle
        }
        support={hasDepot ? depot.purpose : depot.missingMessage}
      />
      <SettingsLinkRow
        screenName={SCREENS.organizationEdit}
        icon="domain"
        title={organization.title}
        support={summarizeOrganization(settings)}
        hasDivider
      />
      <SettingsLinkRow
        screenName={SCREENS.userDirectory}
        icon="account-multiple-outline"
        title={administration.users}
        support={
          userCounts
            ? administration.userCounts(userCounts)
            : administration.usersHint
        }
        hasDivider
      />
    </ListCard>
  );
});

const styles = StyleSheet.create({
  card: {overflow: 'hidden'},
  map: {height: 88},
});
