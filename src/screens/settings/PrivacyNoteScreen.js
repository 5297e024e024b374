import {Fragment} from 'react';
import {StyleSheet, View} from 'react-native';

import {AlertBanner} from '../../components/AlertBanner/AlertBanner';
import {IconLabel} from '../../components/IconLabel/IconLabel';
import {ListCard} from '../../components/ListCard/ListCard';
import {ListRow} from '../../components/ListRow/ListRow';
import {ScreenContainer} from '../../components/ScreenContainer/ScreenContainer';
import {ScreenScrollView} from '../../components/ScreenScrollView/ScreenScrollView';
import {SectionHeading} from '../../components/SectionHeading/SectionHeading';
import {ThemedIcon} from '../../components/ThemedIcon/ThemedIcon';
import {strings} from '../../constants/strings';
import {spacing} from '../../constants/theme';

const {privacy} = strings.settings;
const {server, phone, location} = privacy;

const SECTIONS = [
  {
    title: server.title,
    topics: [
      {icon: 'account-outline', ...server.account},
      {icon: 'store-outline', ...server.buyers},
      {icon: 'clipboard-text-outline', ...server.activity},
    ],
  },
  {
    title: phone.title,
    topics: [
      {icon: 'cellphone-arrow-down', ...phone.cache},
      {icon: 'key-outline', ...phone.tokens},
    ],
  },
  {
    title: location.title,
    topics: [
      {icon: 'crosshairs-gps', ...location.position},
      {icon: 'map-outline', ...location.maps},
    ],
  },
];

export function PrivacyNoteScreen() {
  return (
    <ScreenContainer title={privacy.title}>
      <ScreenScrollView>
        <View>
          <AlertBanner
            icon="shield-check-outline"
            title={privacy.summaryTitle}
            message={privacy.summaryMessage}
          />
          {SECTIONS.map(({title, topics}) => (
            <Fragment key={title}>
              <SectionHeading title={title} />
              <ListCard>
                {topics.map((topic, index) => (
                  <ListRow
                    key={topic.title}
                    leading={
                      <ThemedIcon name={topic.icon} size={22} color="primary" />
                    }
                    title={topic.title}
                    support={topic.text}
                    supportLines={0}
                    hasDivider={index > 0}
                    style={styles.topic}
                  />
                ))}
              </ListCard>
            </Fragment>
          ))}
        </View>
        <IconLabel
          icon="information-outline"
          label={privacy.contact}
          style={styles.contact}
        />
      </ScreenScrollView>
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  topic: {alignItems: 'flex-start'},
  contact: {paddingTop: spacing.xs},
});
