import {useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {strings} from '../../constants/strings';
import {radii, sizes, toneRoles} from '../../constants/theme';
import {useAppTheme} from '../../hooks/useAppTheme';
import {IconAction} from '../IconAction/IconAction';
import {PlainInput} from '../PlainInput/PlainInput';

const DIGIT_WIDTH = 11;
const MIN_INPUT_WIDTH = 28;

function QuantityInput({
  name,
  value,
  max,
  onChange,
  isDisabled,
  draft,
  onDraftChange,
}) {
  const {fontScale} = useWindowDimensions();
  const text = draft ?? String(value);

  // Each valid keystroke is reported, because a form can be saved without a blur.
  function handleChangeText(nextText) {
    const quantity = Number(nextText);
    if (!/^\d*$/.test(nextText) || quantity > max) {
      return;
    }
    onDraftChange(quantity === 0 ? nextText : null);
    if (quantity > 0) {
      onChange(quantity);
    }
  }

  return (
    <PlainInput
      variant="titleNumeric"
      accessibilityLabel={strings.components.stepper.quantity(name)}
      inputMode="numeric"
      returnKeyType="done"
      selectTextOnFocus
      editable={!isDisabled}
      value={text}
      onChangeText={handleChangeText}
      onBlur={() => onDraftChange(null)}
      style={[
        styles.input,
        {
          width: Math.max(
            MIN_INPUT_WIDTH,
            text.length * DIGIT_WIDTH * fontScale,
          ),
        },
      ]}
    />
  );
}

/**
 * A whole quantity that is typed or stepped. At 1 the minus becomes remove and
 * reports 0; at 0 only an add button shows. Typing never reports 0.
 *
 * @param {object} props
 * @param {string} props.name What is counted; part of every accessible name.
 * @param {number} props.value
 * @param {number} props.max
 * @param {(quantity: number) => void} props.onChange
 * @param {'neutral' | 'primary'} [props.tone] Fill while `value` is above 0.
 * @param {boolean} [props.isDisabled]
 */
export function QuantityStepper({
  name,
  value,
  max,
  onChange,
  tone = 'neutral',
  isDisabled = false,
}) {
  const {colors} = useAppTheme();
  // Typed text that is not a quantity yet: empty or zero.
  const [draft, setDraft] = useState(null);
  const {add, decrease, increase, remove} = strings.components.stepper;
  const {container} = toneRoles[value > 0 ? tone : 'neutral'];
  const actionProps = {
    color: 'onPrimaryContainer',
    size: 20,
    style: styles.action,
  };

  function stepQuantity(step) {
    setDraft(null);
    onChange(value + step);
  }

  return (
    <View style={[styles.stepper, {backgroundColor: colors[container]}]}>
      {value > 0 && (
        <>
          <IconAction
            {...actionProps}
            icon={value === 1 ? 'trash-can-outline' : 'minus'}
            label={value === 1 ? remove(name) : decrease(name)}
            isDisabled={isDisabled}
            onPress={() => stepQuantity(-1)}
          />
          <QuantityInput
            name={name}
            value={value}
            max={max}
            onChange={onChange}
            isDisabled={isDisabled}
            draft={draft}
            onDraftChange={setDraft}
          />
        </>
      )}
      <IconAction
        {...actionProps}
        icon="plus"
        label={value === 0 ? add(name) : increase(name)}
        isDisabled={isDisabled || value >= max}
        onPress={() => stepQuantity(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.control,
  },
  action: {borderRadius: radii.control},
  input: {minHeight: sizes.touchTarget, textAlign: 'center'},
});
