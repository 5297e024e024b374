import {StyleSheet} from 'react-native';

import {ButtonRow} from '../../components/ButtonRow/ButtonRow';
import {IconTile} from '../../components/IconTile/IconTile';
import {ListCard} from '../../components/ListCard/ListCard';
import {ListRow} from '../../components/ListRow/ListRow';
import {ThemedButton} from '../../components/ThemedButton/ThemedButton';
import {strings} from '../../constants/strings';
import {spacing} from '../../constants/theme';

const {checklist} = strings.settings;

function getTileProps(step, isExpanded) {
  if (step.isDone) {
    return {icon: 'check-bold', tone: 'success'};
  }
  return isExpanded
    ? {icon: step.icon, fillColor: 'primary'}
    : {icon: step.icon, tone: 'neutral'};
}

/** One of `listSetupSteps`. Its actions show while it is expanded. */
export function SetupStepCard({
  step,
  isExpanded,
  isDisabled,
  onExpand,
  onAction,
}) {
  const mainAction = step.isDone
    ? undefined
    : step.actions.find(action => !action.isDone);
  return (
    <ListCard isSelected={isExpanded} style={styles.card}>
      <ListRow
        accessible
        aria-label={checklist.stepLabel(step.title, step.isDone)}
        isSpacious
        leading={<IconTile {...getTileProps(step, isExpanded)} />}
        title={step.title}
        titleColor={step.isDone ? 'onSurfaceVariant' : 'onSurface'}
        support={step.support}
        hasChevron={!isExpanded}
        onPress={isExpanded ? undefined : onExpand}
      />
      {isExpanded && (
        <ButtonRow style={styles.actions}>
          {step.actions.map(action => (
            <ThemedButton
              key={action.label}
              variant={action === mainAction ? 'filled' : 'tonal'}
              icon={action.isDone ? 'check' : action.icon}
              label={action.label}
              isCompact
              isDisabled={isDisabled}
              onPress={() => onAction(action)}
            />
          ))}
        </ButtonRow>
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  card: {overflow: 'hidden'},
  actions: {paddingHorizontal: spacing.lg, paddingBottom: spacing.lg},
});
