import groupBy from 'lodash/groupBy';
import {StyleSheet, View} from 'react-native';

import {AlertBanner} from '../../components/AlertBanner/AlertBanner';
import {FilterChipGroup} from '../../components/FilterChipGroup/FilterChipGroup';
import {ListCard} from '../../components/ListCard/ListCard';
import {SectionHeading} from '../../components/SectionHeading/SectionHeading';
import {ThemedIcon} from '../../components/ThemedIcon/ThemedIcon';
import {ToggleSwitch} from '../../components/ToggleSwitch/ToggleSwitch';
import {PERMISSIONS} from '../../constants/permissions';
import {strings} from '../../constants/strings';
import {spacing} from '../../constants/theme';
import {
  findPresetName,
  getFeatureName,
  grantPermission,
  PERMISSION_KEYS,
  PERMISSION_PRESETS,
  revokePermission,
} from '../../models/users/permissionSets';

const {permissions: text, presets} = strings.users;

const ICON_SIZE = 22;
const KEYS_BY_FEATURE = groupBy(PERMISSION_KEYS, getFeatureName);
const FEATURE_ICONS = {
  orders: 'clipboard-text-outline',
  routes: 'map-outline',
  buyers: 'store-outline',
  products: 'tag-outline',
  users: 'shield-lock-outline',
};

function PresetChips({keys, onChange}) {
  const selectedName = findPresetName(keys);
  const options = Object.keys(PERMISSION_PRESETS).map(name => ({
    value: name,
    label: presets[name],
    icon: name === selectedName ? 'check' : undefined,
    style: styles.preset,
  }));
  return (
    <FilterChipGroup
      aria-label={text.presets}
      options={options}
      value={selectedName}
      onChange={name => onChange(PERMISSION_PRESETS[name])}
    />
  );
}

/** The presets and one switch per permission. For an admin all are on and locked. */
export function PermissionFields({isAdmin, keys, onChange}) {
  const effectiveKeys = isAdmin ? PERMISSION_KEYS : keys;

  function renderSwitch(key, index) {
    const isAdminOnly = key === PERMISSIONS.usersManage;
    const iconName = FEATURE_ICONS[getFeatureName(key)];
    return (
      <ToggleSwitch
        key={key}
        title={text.labels[key]}
        titleVariant="bodyLarge"
        support={isAdminOnly ? text.adminOnly : undefined}
        leading={
          <View style={styles.icon}>
            {index === 0 && <ThemedIcon name={iconName} size={ICON_SIZE} />}
          </View>
        }
        hasDivider={index > 0}
        isOn={effectiveKeys.includes(key)}
        isDisabled={isAdmin || isAdminOnly}
        onChange={isOn =>
          onChange(
            isOn ? grantPermission(keys, key) : revokePermission(keys, key),
          )
        }
      />
    );
  }

  return (
    <View style={styles.section}>
      <SectionHeading
        title={text.title}
        detail={text.grantedCount(effectiveKeys.length, PERMISSION_KEYS.length)}
        style={styles.heading}
      />
      {isAdmin ? (
        <AlertBanner icon="shield-account-outline" title={text.adminNote} />
      ) : (
        <PresetChips keys={keys} onChange={onChange} />
      )}
      {effectiveKeys.length === 0 && (
        <AlertBanner
          tone="warning"
          title={text.noneTitle}
          message={text.noneMessage}
        />
      )}
      {Object.entries(KEYS_BY_FEATURE).map(([featureName, featureKeys]) => (
        <ListCard key={featureName}>{featureKeys.map(renderSwitch)}</ListCard>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  section: {gap: spacing.sm},
  heading: {paddingTop: spacing.xs, paddingBottom: 0},
  preset: {flexGrow: 1},
  icon: {width: ICON_SIZE},
});
