import { radius } from '../../theme';
import { Card, Column, Row, Skeleton, SkeletonShape } from '../ui';

export default function ReviewSkeleton() {
  return (
    <Skeleton>
      <SkeletonShape height={4} />
      <Card $gap="lg">
        <Row $gap="md">
          <SkeletonShape width={44} height={44} />
          <Column $gap="sm" $fill>
            <SkeletonShape width="50%" />
            <SkeletonShape width="35%" />
          </Column>
        </Row>
        <SkeletonShape width="85%" height={18} />
        <SkeletonShape width="70%" />
        <SkeletonShape height={150} borderRadius={radius.card} />
      </Card>
    </Skeleton>
  );
}
