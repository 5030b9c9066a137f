import { radius } from '../../theme';
import { Card, Column, Row, SkeletonShape } from '../ui';

const BLOCK_HEIGHTS = [28, 54, 82, 28, 54, 54];

export default function DaySkeleton() {
  return (
    <Card $gap="xxl">
      {BLOCK_HEIGHTS.map((height, index) => (
        <Row key={index} $gap="md" $align="flex-start">
          <SkeletonShape width={28} height={10} />
          <Column $fill>
            <SkeletonShape height={height} borderRadius={radius.tile} />
          </Column>
        </Row>
      ))}
    </Card>
  );
}
