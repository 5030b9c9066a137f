import Sun from 'lucide-react-native/icons/sun';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import styled from 'styled-components/native';
import type { DayResponse } from '../../api/generated';
import { getColor, getHitSlop, getTint, radius, spacing, type Tone } from '../../theme';
import { getEventTitle } from '../../utils/eventText';
import { coversDay } from '../../utils/timelineLayout';
import { Icon, Row, Text, Touchable } from '../ui';
import { EVENT_STYLES } from './eventStyles';

const ENTRY_HEIGHT = 28;
// Three and a half rows, so that a clipped entry shows that the list scrolls.
const MAX_HEIGHT = 118;

interface Props {
  day: DayResponse;
  onOpenEvent: (eventId: string) => void;
}

export default function AllDayRow({ day, onOpenEvent }: Props) {
  const { t } = useTranslation();
  const events = [...day.allDayEvents, ...day.events.filter(event => coversDay(day, event))];

  if (events.length === 0 && day.holiday === null) {
    return null;
  }
  return (
    <Container>
      <Caption variant="caption" weight="regular" color="labelTertiary" align="center">
        {t('day.allDay')}
      </Caption>
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.list}
        contentContainerStyle={styles.entries}
      >
        {day.holiday !== null && (
          <Entry $tone="warning">
            <Icon icon={Sun} size={14} color="warning" />
            <Title color="warning">{day.holiday}</Title>
          </Entry>
        )}
        {events.map(event => (
          <Entry
            key={event.id}
            as={Touchable}
            aria-label={`${getEventTitle(event)}, ${t('day.allDay')}`}
            hitSlop={getHitSlop(ENTRY_HEIGHT)}
            onPress={() => onOpenEvent(event.id)}
            $tone={EVENT_STYLES[event.kind].tone}
          >
            <Title color={EVENT_STYLES[event.kind].tone}>{getEventTitle(event)}</Title>
          </Entry>
        ))}
      </ScrollView>
    </Container>
  );
}

const Container = styled(Row)`
  margin-top: -${spacing.sm}px;
  border-bottom-width: 1px;
  border-bottom-color: ${getColor('separator')};
`;

const Caption = styled(Text)`
  min-width: 56px;
  padding: 0 ${spacing.sm}px;
`;

const Entry = styled.View<{ $tone: Tone }>`
  flex-direction: row;
  flex-grow: 1;
  align-items: center;
  gap: 6px;
  max-width: 100%;
  min-height: ${ENTRY_HEIGHT}px;
  padding: 0 10px;
  border-radius: ${radius.tile}px;
  background-color: ${({ $tone }) => getColor(getTint($tone))};
`;

const Title = styled(Text).attrs({ variant: 'detail', weight: 'semibold', numberOfLines: 1 })`
  flex-shrink: 1;
`;

const styles = StyleSheet.create({
  list: { flex: 1, maxHeight: MAX_HEIGHT },
  entries: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    padding: spacing.sm,
    paddingLeft: 0,
  },
});
