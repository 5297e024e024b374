import {useNavigation} from '@react-navigation/native';

import {IconTile} from '../../components/IconTile/IconTile';
import {ListRow} from '../../components/ListRow/ListRow';

/** A row that opens `screenName`, unless it has its own `onPress`. Other props go to `ListRow`. */
export function SettingsLinkRow({screenName, icon, tone, ...rowProps}) {
  const navigation = useNavigation();
  return (
    <ListRow
      aria-label={`${rowProps.title}, ${rowProps.support}`}
      leading={<IconTile icon={icon} tone={tone} />}
      hasChevron
      onPress={() => navigation.navigate(screenName)}
      {...rowProps}
    />
  );
}
