import { useEffect, useState, type PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '../ui';

const DOUBLE_TAP_INTERVAL_MS = 500;

/** Ignores touches just after it mounts, when they were aimed at the controls it replaced. */
export default function DoubleTapGuard({ children }: PropsWithChildren) {
  const [isBlocking, setIsBlocking] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsBlocking(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Column $gap="md" style={isBlocking && styles.blocking}>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  blocking: { pointerEvents: 'none' },
});
