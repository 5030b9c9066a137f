import { radius } from '../../theme';
import { Card, Column, Row, SkeletonRows, SkeletonShape } from '../ui';

const BAR_HEIGHTS = [60, 96, 120, 108, 144, 84, 160, 190];

export default function InsightsSkeleton() {
  return (
    <>
      <Card $gap="lg">
        <SkeletonShape width={100} />
        <SkeletonShape width={150} height={36} borderRadius={radius.tile} />
        <Row $gap="sm" $align="flex-end">
          {BAR_HEIGHTS.map(height => (
            <Column key={height} $fill>
              <SkeletonShape height={height} borderRadius={radius.tile} />
            </Column>
          ))}
        </Row>
      </Card>
      <SkeletonRows />
    </>
  );
}
