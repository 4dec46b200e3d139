import Sailboat from 'lucide-react-native/icons/sailboat';
import { type ReactElement, useEffect, useState } from 'react';
import { Animated, Platform, StyleSheet, View } from 'react-native';
import { Icon, makeStyles, radius } from '../../ui/index.ts';

/** Rings spreading from a boat, for as long as captains are being asked. */
export function Sonar(): ReactElement {
  const styles = useStyles();
  const [wave] = useState(() => new Animated.Value(0));
  useEffect(() => {
    const loop = Animated.loop(
      Animated.timing(wave, { toValue: 1, duration: 2000, useNativeDriver: Platform.OS !== 'web' }),
    );
    loop.start();
    return () => loop.stop();
  }, [wave]);
  const between = (from: number, to: number): Animated.AnimatedInterpolation<number> =>
    wave.interpolate({ inputRange: [0, 1], outputRange: [from, to] });
  return (
    <View aria-hidden style={styles.sonar}>
      <Animated.View style={[styles.ring, { opacity: between(0.35, 0), transform: [{ scale: between(0.5, 1) }] }]} />
      <View style={styles.core}>
        <Icon icon={Sailboat} color="onAction" size={26} />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  sonar: { width: 112, height: 112, alignItems: 'center', justifyContent: 'center' },
  ring: { ...StyleSheet.absoluteFill, borderRadius: radius.round, backgroundColor: colors.action },
  core: { padding: 15, borderRadius: radius.round, backgroundColor: colors.action },
}));
