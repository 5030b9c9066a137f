import { useNavigation, useRoute } from '@react-navigation/native';
import { OfflineBanner, Screen, Sheet, StackHeader, TabHeader } from '../components/ui';

export default function EmptyScreen() {
  const { goBack } = useNavigation();
  return <Screen header={<StackHeader title={useRoute().name} onBack={goBack} />} />;
}

export function EmptyTabScreen(props: { title: string; onOpenSettings: () => void }) {
  return (
    <Screen header={<TabHeader {...props} />}>
      <OfflineBanner />
    </Screen>
  );
}

export function EmptySheet() {
  const { goBack } = useNavigation();
  return (
    <Sheet title={useRoute().name} onClose={goBack}>
      <OfflineBanner />
    </Sheet>
  );
}
