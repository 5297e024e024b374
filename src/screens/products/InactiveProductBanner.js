import {observer} from 'mobx-react-lite';

import {AlertBanner} from '../../components/AlertBanner/AlertBanner';
import {PERMISSIONS} from '../../constants/permissions';
import {strings} from '../../constants/strings';
import {useSession} from '../../hooks/useSession';
import {useReactivation} from './useReactivation';

const {inactive} = strings.products;

export const InactiveProductBanner = observer(function InactiveProductBanner({
  product,
}) {
  const session = useSession();
  const {runAction} = useReactivation(product);
  const canReactivate =
    session.hasPermission(PERMISSIONS.productsEdit) && !session.isOffline;
  return (
    <AlertBanner
      tone="warning"
      icon="tag-off-outline"
      title={inactive.title}
      message={inactive.message}
      actionLabel={canReactivate ? inactive.reactivate : undefined}
      onAction={() => runAction()}
    />
  );
});
