import Svg, { Ellipse, Path, Rect } from 'react-native-svg';
import type { IdentityProviderName, Provider } from '../../api/generated';
import type { IconComponent } from '../ui';

interface Props {
  size?: number;
  color?: string;
}

function AppleMark({ size, color }: Props) {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <Path
        fill={color}
        d="M12.2 6.9c1 0 2.3-1.1 4.2-1.1 1.8 0 3.5.8 4.6 2.4-1.7 1-2.6 2.6-2.6 4.5 0 2.2 1.3 4 3.3 4.9C20.8 20.3 18.6 24 16.4 24c-1.5 0-2.3-1-4-1s-2.7 1-4 1C5.7 24 2.3 18.6 2.3 13.7 2.3 8.8 5.4 5.9 8.3 5.9c1.7 0 3 1 3.9 1ZM16.8 0c.3 2.7-2 5.7-4.8 5.5C11.7 2.9 14.1.2 16.8 0Z"
      />
    </Svg>
  );
}

function GoogleMark({ size }: Props) {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" fill="none" strokeWidth={4.4}>
      <Path stroke="#EA4335" d="M18 5.56A8.8 8.8 0 0 0 4.16 8" />
      <Path stroke="#FBBC05" d="M4.16 8a8.8 8.8 0 0 0 0 8" />
      <Path stroke="#34A853" d="M4.16 16a8.8 8.8 0 0 0 13.5 2.74" />
      <Path stroke="#4285F4" d="M17.66 18.74A8.8 8.8 0 0 0 20.8 12.2H12" />
    </Svg>
  );
}

function MicrosoftMark({ size }: Props) {
  return (
    <Svg width={size} height={size} viewBox="0 0 23 23">
      <Rect fill="#F25022" x={1} y={1} width={10} height={10} />
      <Rect fill="#7FBA00" x={12} y={1} width={10} height={10} />
      <Rect fill="#00A4EF" x={1} y={12} width={10} height={10} />
      <Rect fill="#FFB900" x={12} y={12} width={10} height={10} />
    </Svg>
  );
}

function GmailMark({ size }: Props) {
  return (
    <Svg width={size} height={size} viewBox="0 -11 88 88">
      <Path fill="#4285F4" d="M6 66h14V32L0 17v43a6 6 0 0 0 6 6Z" />
      <Path fill="#34A853" d="M68 66h14a6 6 0 0 0 6-6V17L68 32Z" />
      <Path fill="#FBBC04" d="M68 6v26l20-15V9a9 9 0 0 0-14.4-7.2Z" />
      <Path fill="#EA4335" d="M20 32V6l24 18L68 6v26L44 50Z" />
      <Path fill="#C5221F" d="M0 9v8l20 15V6l-5.6-4.2A9 9 0 0 0 0 9Z" />
    </Svg>
  );
}

function OutlookMark({ size }: Props) {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <Rect fill="#0364B8" x={7} y={1.5} width={16} height={15} rx={1} />
      <Rect fill="#28A8EA" x={12} y={4.5} width={5.5} height={5} />
      <Rect fill="#50D9FF" x={17.5} y={4.5} width={5.5} height={5} />
      <Rect fill="#0078D4" x={17.5} y={9.5} width={5.5} height={6} />
      <Path fill="#1490DF" d="m6 12 9 5 9-5v9.5a1 1 0 0 1-1 1H7Z" />
      <Path fill="#28A8EA" d="m6 12 17.5 10.5H7a1 1 0 0 1-1-1Z" />
      <Rect fill="#0F6CBD" y={6} width={13} height={13} rx={1.2} />
      <Ellipse
        fill="none"
        stroke="#FFFFFF"
        strokeWidth={1.6}
        cx={6.5}
        cy={12.5}
        rx={2.8}
        ry={3.2}
      />
    </Svg>
  );
}

export const PROVIDER_MARKS: Record<IdentityProviderName | Provider, IconComponent> = {
  apple: AppleMark,
  google: GoogleMark,
  microsoft: MicrosoftMark,
  gmail: GmailMark,
  outlook: OutlookMark,
};
