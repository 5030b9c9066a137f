import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import ProductCard from '../components/billing/ProductCard';
import RenewalTerms from '../components/billing/RenewalTerms';
import {
  Banner,
  Button,
  PageIntro,
  QueryView,
  Screen,
  SegmentedControl,
  SkeletonShape,
  StackHeader,
  TextButton,
} from '../components/ui';
import { usePaywall } from '../hooks/usePaywall';
import { radius } from '../theme';

const REASONS = [
  'tier_limit_accounts',
  'tier_limit_drafts',
  'tier_limit_scheduling',
  'tier_limit_teams',
] as const;

const SKELETON = [38, 112, 164].map(height => (
  <SkeletonShape key={height} height={height} borderRadius={radius.card} />
));

interface Props {
  /** The code of the tier limit that the user reached. */
  reason?: string;
  onClose: () => void;
}

export default function PaywallScreen({ reason, onClose }: Props) {
  const { t } = useTranslation();
  const paywall = usePaywall(onClose);
  const { notice, pendingOperation, period, savingPercent, selectedProduct } = paywall;
  const reasonKey = REASONS.find(knownReason => knownReason === reason) ?? 'default';
  const yearlyLabel =
    savingPercent > 0
      ? t('billing.paywall.yearlySaving', { percent: savingPercent })
      : t('billing.paywall.periods.year');

  const restoreButton = (
    <TextButton
      label={t(
        pendingOperation === 'restore' ? 'billing.paywall.restoring' : 'billing.paywall.restore',
      )}
      isDisabled={pendingOperation !== null}
      onPress={paywall.startRestore}
    />
  );

  const footer = (
    <>
      {notice && <Banner {...notice} icon={notice.tone === 'info' ? Info : undefined} />}
      {selectedProduct && (
        <Button
          label={
            paywall.isCurrentPlan
              ? t('billing.paywall.currentPlan')
              : t(`billing.paywall.subscribe.${period}`, { price: selectedProduct.displayPrice })
          }
          size="large"
          isBusy={pendingOperation === 'purchase'}
          isDisabled={paywall.isCurrentPlan || pendingOperation !== null}
          onPress={() => paywall.startPurchase(selectedProduct)}
        />
      )}
      <RenewalTerms period={period} />
    </>
  );

  return (
    <Screen header={<StackHeader onClose={onClose} actions={restoreButton} />} footer={footer}>
      <PageIntro title={t(`billing.paywall.reasons.${reasonKey}.title`)}>
        {t(`billing.paywall.reasons.${reasonKey}.message`)}
      </PageIntro>
      <QueryView query={paywall.productsQuery} skeleton={SKELETON}>
        {products => (
          <>
            <SegmentedControl
              options={[
                { value: 'month', label: t('billing.paywall.periods.month') },
                { value: 'year', label: yearlyLabel },
              ]}
              value={period}
              onChange={paywall.selectPeriod}
            />
            {products
              .filter(product => product.period === period)
              .map(product => (
                <ProductCard
                  key={product.tier}
                  product={product}
                  isSelected={product.tier === paywall.tier}
                  onPress={() => paywall.selectTier(product.tier)}
                />
              ))}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
