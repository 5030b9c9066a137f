import styled from 'styled-components/native';
import { getColor, radius } from '../../theme';

interface Props {
  /** Read by screen readers. */
  label: string;
  /** From 0 to 1. */
  progress: number;
}

export default function ProgressBar({ label, progress }: Props) {
  const percent = Math.round(progress * 100);

  return (
    <Track
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <Bar style={{ width: `${percent}%` }} />
    </Track>
  );
}

const Track = styled.View`
  height: 6px;
  overflow: hidden;
  border-radius: ${radius.full}px;
  background-color: ${getColor('fill')};
`;

const Bar = styled(Track)`
  background-color: ${getColor('primary')};
`;
