import {useController} from 'react-hook-form';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {FieldPair} from '../../components/FieldPair/FieldPair';
import {FormTextField} from '../../components/FormTextField/FormTextField';
import {ListCard} from '../../components/ListCard/ListCard';
import {SegmentedControl} from '../../components/SegmentedControl/SegmentedControl';
import {ThemedText} from '../../components/ThemedText/ThemedText';
import {ToggleSwitch} from '../../components/ToggleSwitch/ToggleSwitch';
import {strings} from '../../constants/strings';
import {spacing} from '../../constants/theme';
import {PermissionFields} from './PermissionFields';

const {form: text, roles} = strings.users;

const ROLE_CONTROL_WIDTH = 184;
const ROLE_OPTIONS = [
  {value: 'user', label: roles.user},
  {value: 'admin', label: roles.admin},
];

// The fields describe another person, so the phone must not offer the admin's details.
const IDENTIFIER_PROPS = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
};

/** Every field of the user form. `children` are further rows of the account card. */
export function UserFields({form, children}) {
  const {control} = form;
  const {fontScale} = useWindowDimensions();
  const role = useController({control, name: 'role'}).field;
  const active = useController({control, name: 'active'}).field;
  const permissions = useController({control, name: 'permissions'}).field;

  return (
    <>
      <FieldPair>
        <FormTextField
          form={form}
          name="displayName"
          nextName="username"
          label={text.displayName}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
        />
        <FormTextField
          form={form}
          name="username"
          nextName="email"
          label={text.username}
          {...IDENTIFIER_PROPS}
        />
      </FieldPair>
      <FormTextField
        form={form}
        name="email"
        label={text.email}
        isOptional
        hint={text.emailHint}
        inputMode="email"
        returnKeyType="done"
        {...IDENTIFIER_PROPS}
      />
      <ListCard>
        <View style={styles.role}>
          <ThemedText variant="titleMedium">{text.role}</ThemedText>
          <SegmentedControl
            accessibilityLabel={text.role}
            options={ROLE_OPTIONS}
            value={role.value}
            onChange={role.onChange}
            style={[
              styles.roleControl,
              {width: ROLE_CONTROL_WIDTH * fontScale},
            ]}
          />
        </View>
        <ToggleSwitch
          title={text.active}
          support={active.value ? text.canSignIn : text.cannotSignIn}
          hasDivider
          isOn={active.value}
          onChange={active.onChange}
        />
        {children}
      </ListCard>
      <PermissionFields
        isAdmin={role.value === 'admin'}
        keys={permissions.value}
        onChange={permissions.onChange}
      />
    </>
  );
}

const styles = StyleSheet.create({
  role: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    padding: spacing.sm,
    paddingLeft: spacing.lg,
  },
  roleControl: {flexShrink: 1},
});
