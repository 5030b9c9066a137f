import { useEffect, useState, type PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { DOUBLE_TAP_INTERVAL_MS } from '../../theme';
import { Column } from '../ui';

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
