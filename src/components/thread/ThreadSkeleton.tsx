import { Card, Row, SkeletonShape } from '../ui';

export default function ThreadSkeleton() {
  return (
    <>
      <SkeletonShape width="75%" height={24} />
      <SkeletonShape width="45%" height={20} />
      <Card $gap="md">
        <Row $gap="md">
          <SkeletonShape width={28} height={28} />
          <SkeletonShape width="40%" />
        </Row>
        <SkeletonShape />
        <SkeletonShape width="92%" />
        <SkeletonShape width="55%" />
      </Card>
    </>
  );
}
