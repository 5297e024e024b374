import {useState} from 'react';
import {View} from 'react-native';

import {IconTile} from '../../../components/IconTile/IconTile';
import {ListCard} from '../../../components/ListCard/ListCard';
import {ListRow} from '../../../components/ListRow/ListRow';
import {OptionSheet} from '../../../components/OptionSheet/OptionSheet';
import {SectionHeading} from '../../../components/SectionHeading/SectionHeading';
import {strings} from '../../../constants/strings';
import {ChangeButton} from './ChangeButton';

const {encoding: text} = strings.spreadsheets;

const OPTIONS = Object.entries(text.options).map(([value, option]) => ({
  value,
  ...option,
}));

/** Shows how a CSV file's letters were decoded. `sampleText` is undefined while it is read again. */
export function EncodingCheck({encoding, sampleText, isDisabled, onAssign}) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <View>
      <SectionHeading title={text.heading} />
      <ListCard>
        <ListRow
          isSpacious
          leading={<IconTile icon="translate" />}
          title={sampleText ? text.sample(sampleText) : text.checking}
          titleLines={2}
          support={text.readAs(text.options[encoding].label)}
          trailing={
            <ChangeButton
              accessibilityLabel={text.changeLabel}
              isDisabled={isDisabled}
              onPress={() => setIsSheetVisible(true)}
            />
          }
        />
      </ListCard>
      <OptionSheet
        isVisible={isSheetVisible}
        title={text.sheetTitle}
        subtitle={text.sheetSubtitle}
        options={OPTIONS}
        value={encoding}
        onSelect={onAssign}
        onDismiss={() => setIsSheetVisible(false)}
      />
    </View>
  );
}
