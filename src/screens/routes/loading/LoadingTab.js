import {observer} from 'mobx-react-lite';
import {useRef, useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';

import {ActionFooter} from '../../../components/ActionFooter/ActionFooter';
import {ThemedButton} from '../../../components/ThemedButton/ThemedButton';
import {ThemedRefreshControl} from '../../../components/ThemedRefreshControl/ThemedRefreshControl';
import {strings} from '../../../constants/strings';
import {spacing} from '../../../constants/theme';
import {useUncoveredBottomInset} from '../../../hooks/useUncoveredBottomInset';
import {buildLoadingList} from '../../../models/routes/loadingList';
import {showToast} from '../../../utils/showToast';
import {StartRouteButton} from '../StartRouteButton';
import {useIsStopNew} from '../useIsStopNew';
import {LoadingStop} from './LoadingStop';
import {LoadingSummary} from './LoadingSummary';
import {VehicleTotals} from './VehicleTotals';

const text = strings.routes.loading;

/** Keeps the row above the expanded stop in view, so that it can be unchecked. */
const SCROLL_MARGIN = 84;

export const LoadingTab = observer(function LoadingTab({
  store,
  route,
  canDrive,
  localRoute,
  onStarted,
}) {
  const bottomInset = useUncoveredBottomInset();
  const scrollViewRef = useRef(null);
  const [chosenBuyerId, setChosenBuyerId] = useState(null);
  const {entries, vehicle} = buildLoadingList(route, localRoute.loadedLineKeys);
  const isCheckable = route.status !== 'completed';
  const nextEntry = entries.find(entry => entry.isLoaded !== true);
  const expandedEntry =
    entries.find(({stop}) => stop.buyerId === chosenBuyerId) ?? nextEntry;
  const isStopNew = useIsStopNew(expandedEntry?.stop.buyerId);

  function setLinesLoaded(entry, lineKeys, isLoaded) {
    localRoute
      .setLinesLoaded(lineKeys, isLoaded)
      .catch(() => showToast({type: 'error', title: text.notSaved}));
    if (entry.lineKeys.every(key => localRoute.loadedLineKeys.has(key))) {
      setChosenBuyerId(null);
    }
  }

  function scrollToExpandedStop({nativeEvent: {layout}}) {
    const y = expandedEntry === entries[0] ? 0 : layout.y - SCROLL_MARGIN;
    scrollViewRef.current?.scrollTo({y});
  }

  const footerButton = nextEntry ? (
    <ThemedButton
      icon="check"
      label={text.markStopLoaded}
      isDisabled={expandedEntry.isLoaded === true || isStopNew}
      onPress={() =>
        setLinesLoaded(expandedEntry, expandedEntry.lineKeys, true)
      }
    />
  ) : (
    canDrive &&
    route.status === 'planned' && (
      <StartRouteButton store={store} route={route} onStarted={onStarted} />
    )
  );
  const hasFooter = isCheckable && Boolean(footerButton);

  return (
    <>
      <LoadingSummary
        entries={entries}
        vehicle={vehicle}
        currentEntry={expandedEntry}
        isCheckable={isCheckable}
      />
      <ScrollView
        ref={scrollViewRef}
        refreshControl={<ThemedRefreshControl store={store} />}
        contentContainerStyle={[
          styles.content,
          {paddingBottom: spacing.lg + (hasFooter ? 0 : bottomInset)},
        ]}>
        <VehicleTotals vehicle={vehicle} />
        {entries.map((entry, index) => {
          const isExpanded = entry === expandedEntry;
          return (
            // The key remounts a stop when it expands, so that it reports a layout.
            <View
              key={`${entry.stop.id}:${isExpanded}`}
              onLayout={isExpanded ? scrollToExpandedStop : undefined}
              style={(isExpanded || index === 0) && styles.spaced}>
              <LoadingStop
                entry={entry}
                isExpanded={isExpanded}
                isCheckable={isCheckable}
                isFirst={index === 0 || entries[index - 1] === expandedEntry}
                isLast={[undefined, expandedEntry].includes(entries[index + 1])}
                onExpand={() => setChosenBuyerId(entry.stop.buyerId)}
                onChange={(lineKeys, isLoaded) =>
                  setLinesLoaded(entry, lineKeys, isLoaded)
                }
              />
            </View>
          );
        })}
      </ScrollView>
      {hasFooter && <ActionFooter>{footerButton}</ActionFooter>}
    </>
  );
});

const styles = StyleSheet.create({
  content: {paddingTop: spacing.xs, paddingHorizontal: spacing.lg},
  spaced: {marginTop: spacing.md},
});
