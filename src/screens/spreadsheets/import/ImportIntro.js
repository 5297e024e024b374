import {StyleSheet} from 'react-native';

import {AlertBanner} from '../../../components/AlertBanner/AlertBanner';
import {CenteredMessage} from '../../../components/CenteredMessage/CenteredMessage';
import {Illustration} from '../../../components/Illustration/Illustration';
import {ListCard} from '../../../components/ListCard/ListCard';
import {ListRow} from '../../../components/ListRow/ListRow';
import {ScreenScrollView} from '../../../components/ScreenScrollView/ScreenScrollView';
import {strings} from '../../../constants/strings';
import {spacing} from '../../../constants/theme';

const {intro, resources} = strings.spreadsheets;

export function ImportIntro({store: {resource}}) {
  const text = resources[resource];
  const facts = [
    {icon: 'file-table-outline', title: intro.formats, support: intro.limits},
    {icon: 'table-check', title: intro.required, support: text.requiredColumns},
    {icon: 'table-plus', title: intro.optional, support: text.optionalColumns},
  ].filter(fact => fact.support);

  return (
    <ScreenScrollView>
      <CenteredMessage
        graphic={<Illustration name={resource} width={200} />}
        title={text.introTitle}
        message={intro.message}
      />
      <ListCard style={styles.facts}>
        {facts.map((fact, index) => (
          <ListRow
            key={fact.title}
            supportLines={0}
            hasDivider={index > 0}
            {...fact}
          />
        ))}
      </ListCard>
      <AlertBanner icon="sync" message={text.matching} />
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({facts: {marginTop: spacing.md}});
