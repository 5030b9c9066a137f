import { useTranslation } from 'react-i18next';
import type { Product } from '../../services/billing';
import { OptionCard, Text } from '../ui';
import FeatureList from './FeatureList';

interface Props {
  product: Product;
  isSelected: boolean;
  onPress: () => void;
}

export default function ProductCard({ product, isSelected, onPress }: Props) {
  const { t } = useTranslation();

  return (
    <OptionCard
      title={t(`billing.tiers.${product.tier}`)}
      isSelected={isSelected}
      onPress={onPress}
      trailing={
        <Text variant="cardTitle" align="right">
          {product.displayPrice}{' '}
          <Text variant="detail" color="labelSecondary">
            {t(`billing.paywall.perPeriod.${product.period}`)}
          </Text>
        </Text>
      }
    >
      <FeatureList tier={product.tier} />
    </OptionCard>
  );
}
