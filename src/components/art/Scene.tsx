import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import type { Tone } from '@/theme/colors';
import { durations } from '@/theme/motion';
import { useColors } from '@/theme/useTheme';

import { Character, type CharacterName } from './Character';

const MAX_CHARACTER_SIZE = 230;
/** Below this height there is no landscape, and the character moves to the side. */
export const MIN_LANDSCAPE_HEIGHT = 100;
const CLOUD_PATH = 'M12 36a12 12 0 0 1 0-24h2a17 17 0 0 1 32 0h4a12 12 0 0 1 0 24z';

interface SceneProps {
  character: CharacterName;
  tone: Tone;
  isHopping?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** A character in a landscape, scaled to whatever height the layout leaves for it. */
export function Scene({ character, tone, isHopping, style, children }: SceneProps): ReactElement {
  const colors = useColors();
  const [height, setHeight] = useState(0);
  const hasLandscape = height >= MIN_LANDSCAPE_HEIGHT;
  const size = Math.min(MAX_CHARACTER_SIZE, height * (hasLandscape ? 0.72 : 0.88));
  const hopProgress = useSharedValue(0);

  useEffect(() => {
    const timing = { duration: durations.completion * 0.8, easing: Easing.linear };
    hopProgress.set(isHopping ? withTiming(1, timing) : 0);
  }, [hopProgress, isHopping]);

  const hopStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -Math.sin(hopProgress.get() * Math.PI) * size * 0.25 }],
  }));

  return (
    <View
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={[styles.scene, { backgroundColor: colors[`${tone}Tint`] }, style]}
    >
      {hasLandscape && (
        <View aria-hidden style={styles.layer}>
          <Svg width="100%" height={size * 0.42} viewBox="0 0 350 80">
            <Path d={CLOUD_PATH} transform="translate(26 40) scale(0.72)" fill={colors.cloud} />
            <Path d={CLOUD_PATH} transform="translate(264 2)" fill={colors.cloud} />
          </Svg>
          <Svg width="100%" height={size * 0.42} viewBox="0 0 350 80" preserveAspectRatio="none">
            <Path
              d="M0 26C70-6 150 28 230 28c50 0 90-10 120-20v72H0z"
              fill={colors[tone]}
              opacity={0.1}
            />
            <Path
              d="M0 56c70-26 150-12 220-10 50 2 90 0 130-5v39H0z"
              fill={colors[tone]}
              opacity={0.1}
            />
          </Svg>
        </View>
      )}
      <Animated.View
        style={[
          styles.layer,
          hasLandscape ? styles.centered : styles.atSide,
          { bottom: size * 0.05 },
          hopStyle,
        ]}
      >
        <Character name={character} size={size} />
      </Animated.View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { overflow: 'hidden' },
  layer: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  centered: { alignItems: 'center' },
  atSide: { alignItems: 'flex-end', paddingRight: 16 },
});
