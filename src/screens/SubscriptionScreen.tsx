import CreditCard from 'lucide-react-native/icons/credit-card';
import Gem from 'lucide-react-native/icons/gem';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { useGetSubscriptionQuery } from '../api/generated';
import DraftUsageCard from '../components/billing/DraftUsageCard';
import PlanCard from '../components/billing/PlanCard';
import LinkRow from '../components/settings/LinkRow';
import {
  Banner,
  Button,
  ListCard,
  ListRow,
  QueryView,
  Screen,
  StackHeader,
} from '../components/ui';
import { useServices } from '../services/ServicesContext';
import { isBilledByOtherStore } from '../utils/subscription';

interface Props {
  onBack: () => void;
  onOpenPaywall: () => void;
}

export default function SubscriptionScreen({ onBack, onOpenPaywall }: Props) {
  const { t } = useTranslation();
  const { billing } = useServices();
  const query = useGetSubscriptionQuery();
  const isFree = query.data?.tier === 'none';
  const isOtherStore = query.data && isBilledByOtherStore(query.data, billing.store);

  return (
    <Screen
      header={<StackHeader title={t('billing.subscription.title')} onBack={onBack} />}
      footer={
        isFree && (
          <Button label={t('billing.subscription.seePlans')} size="large" onPress={onOpenPaywall} />
        )
      }
      onRefresh={query.refetch}
    >
      <QueryView query={query}>
        {subscription => (
          <>
            {subscription.status === 'past_due' && (
              <Banner message={t('billing.subscription.pastDue')} />
            )}
            <PlanCard subscription={subscription} />
            <DraftUsageCard />
            {isOtherStore && (
              <Banner tone="info" icon={Info} message={t('billing.billedByOtherStore')} />
            )}
            {subscription.store !== null && !isOtherStore && (
              <ListCard>
                {!isFree && (
                  <ListRow
                    icon={Gem}
                    title={t('billing.subscription.changePlan')}
                    onPress={onOpenPaywall}
                  />
                )}
                <LinkRow
                  icon={CreditCard}
                  title={t('billing.subscription.manage')}
                  url={billing.managementUrl}
                />
              </ListCard>
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
