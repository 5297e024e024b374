import {SCREENS} from '../../constants/screenNames';
import {strings} from '../../constants/strings';

const {checklist, depot} = strings.settings;
const {organization, products, buyers, team} = checklist;

/** The organization form requires a name, so a missing one means that it was never saved. */
export function isOrganizationConfigured(settings) {
  return settings.organizationName !== null;
}

/**
 * Returns the steps of the first-run checklist. An action that `isDone` stays
 * available; the first other one is the step's main action.
 *
 * @param {object} progress The result of `setupProgressQuery`.
 * @param {object} settings
 */
export function listSetupSteps(progress, settings) {
  const isConfigured = isOrganizationConfigured(settings);
  const isOrganizationDone = isConfigured && progress.hasDepot;
  const addAction = (label, screenName) => ({label, icon: 'plus', screenName});
  const importAction = resource => ({
    label: strings.spreadsheets.menu.importFile,
    icon: 'tray-arrow-down',
    screenName: SCREENS.recordImport,
    params: {resource},
  });

  return [
    {
      key: 'organization',
      icon: 'warehouse',
      title: organization.title,
      support: isOrganizationDone
        ? `${settings.depotLabel ?? depot.title} · ${settings.currencyCode}`
        : organization.support,
      isDone: isOrganizationDone,
      actions: [
        {
          label: organization.setCurrency,
          screenName: SCREENS.organizationEdit,
          isDone: isConfigured,
        },
        {
          label: organization.setDepot,
          screenName: SCREENS.depotEdit,
          isDone: progress.hasDepot,
        },
      ],
    },
    {
      key: 'products',
      icon: 'tag-outline',
      title: products.title,
      support: products.support,
      isDone: progress.hasProducts,
      actions: [
        importAction('products'),
        addAction(products.add, SCREENS.productEdit),
      ],
    },
    {
      key: 'buyers',
      icon: 'store-outline',
      title: buyers.title,
      support: buyers.support,
      isDone: progress.hasBuyers,
      actions: [
        importAction('buyers'),
        addAction(buyers.add, SCREENS.buyerEdit),
      ],
    },
    {
      key: 'team',
      icon: 'account-multiple-outline',
      title: team.title,
      support: team.support,
      isDone: progress.hasOtherUsers,
      actions: [addAction(team.add, SCREENS.userEdit)],
    },
  ];
}

export function countDoneSteps(steps) {
  return steps.filter(step => step.isDone).length;
}
