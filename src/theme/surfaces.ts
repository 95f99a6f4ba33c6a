import type { ViewStyle } from 'react-native';

import type { Colors } from './colors';
import { OUTLINE_WIDTH } from './dimensions';

export function getOutlinedSurface(colors: Colors, borderRadius: number): ViewStyle {
  return {
    backgroundColor: colors.surface,
    borderColor: colors.outline,
    borderWidth: OUTLINE_WIDTH,
    borderRadius,
  };
}

export function getFloatingShadow(colors: Colors): ViewStyle {
  return { boxShadow: `0 8px 20px ${colors.shadow}` };
}
