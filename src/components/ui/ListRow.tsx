import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import type { AccessibilityProps } from 'react-native';
import styled from 'styled-components/native';
import { getColor, spacing, type ColorName, type Tone } from '../../theme';
import Icon, { type IconComponent } from './Icon';
import IconTile from './IconTile';
import { Row } from './layout';
import Text from './Text';
import Touchable from './Touchable';

const EMAIL_ADDRESS = /^\S+@\S+$/;

interface Props extends Pick<AccessibilityProps, 'role' | 'aria-checked' | 'aria-label'> {
  title: string;
  titleColor?: ColorName;
  detail?: string;
  detailColor?: ColorName;
  /** A list keeps to one variant, so that its text lines up. */
  variant?: 'item' | 'setting';
  /** The current setting, shown before the chevron. */
  value?: string;
  icon?: IconComponent;
  tone?: Tone;
  /** Replaces the icon tile. May be a control of its own. */
  leading?: ReactNode;
  /** Replaces the chevron. May be a control of its own. */
  trailing?: ReactNode;
  /** Replaces the chevron inside the pressable area; null shows nothing. */
  indicator?: ReactNode;
  onPress?: () => void;
  isDisabled?: boolean;
}

/** An address has no word boundary to wrap at, so it is truncated instead. */
function getLineLimit(text: string, defaultLimit?: number) {
  return EMAIL_ADDRESS.test(text) ? 1 : defaultLimit;
}

export default function ListRow({
  title,
  titleColor,
  detail,
  detailColor = 'labelSecondary',
  variant = detail ? 'item' : 'setting',
  value,
  icon,
  tone,
  leading,
  trailing,
  onPress,
  indicator = onPress && !trailing && <Icon icon={ChevronRight} size={18} color="labelTertiary" />,
  isDisabled,
  ...accessibilityProps
}: Props) {
  const content = (
    <>
      {icon && <IconTile icon={icon} tone={tone} size={variant === 'item' ? 36 : 32} />}
      <Body $gap="sm" $fill>
        <Texts $justify="space-between" $fill $wrap>
          <Titles>
            <Text
              weight={variant === 'item' ? 'semibold' : 'medium'}
              color={titleColor}
              numberOfLines={getLineLimit(title, 3)}
            >
              {title}
            </Text>
            {detail ? (
              <Text variant="detail" color={detailColor} numberOfLines={getLineLimit(detail)}>
                {detail}
              </Text>
            ) : null}
          </Titles>
          {value ? <Text color="labelSecondary">{value}</Text> : null}
        </Texts>
        {indicator}
      </Body>
    </>
  );

  return (
    <Container $align="stretch">
      {leading && <Leading>{leading}</Leading>}
      {onPress ? (
        <Main
          as={Touchable}
          disabled={isDisabled}
          onPress={() => onPress()}
          {...accessibilityProps}
        >
          {content}
        </Main>
      ) : (
        <Main>{content}</Main>
      )}
      {trailing && <Trailing $gap="sm">{trailing}</Trailing>}
    </Container>
  );
}

const Container = styled(Row)`
  padding-left: ${spacing.lg}px;
`;

const Leading = styled(Row)`
  margin-right: ${spacing.md}px;
`;

const Main = styled.View`
  flex: 1;
  flex-direction: row;
  align-items: center;
  gap: ${spacing.md}px;
`;

const Body = styled(Row)`
  align-self: stretch;
  min-height: 52px;
  padding: ${spacing.md}px ${spacing.lg}px ${spacing.md}px 0;
  border-top-width: 1px;
  border-top-color: ${getColor('separator')};
`;

const Trailing = styled(Body)`
  max-width: 50%;
  margin-left: -${spacing.sm}px;
  padding: ${spacing.sm}px ${spacing.lg}px ${spacing.sm}px 0;
`;

const Texts = styled(Row)`
  column-gap: ${spacing.sm}px;
`;

const Titles = styled.View`
  max-width: 100%;
`;
