import { HStack, Image, Text, VStack } from '@expo/ui/swift-ui';
import {
  accessibilityHidden,
  aspectRatio,
  background,
  containerBackground,
  dynamicTypeSize,
  font,
  foregroundStyle,
  frame,
  kerning,
  layoutPriority,
  lineLimit,
  minimumScaleFactor,
  multilineTextAlignment,
  padding,
  resizable,
  textCase,
  widgetAccentedRenderingMode,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { JSX } from 'react';

import type { WidgetEntry } from './widgetPublisher';

export interface WidgetColors {
  background: string;
  accent: string;
  text: string;
}

export interface NextTaskWidgetProps {
  appearance: WidgetEntry['appearance'];
  title: string;
  url: string;
  colors: Record<'light' | 'dark', WidgetColors>;
  typeLabel?: string;
  wideTypeLabel?: string;
  deadlineLabel?: string;
}

/** WidgetKit renders its placeholder with empty props. */
interface PlaceholderProps {
  appearance?: undefined;
}

/**
 * Babel replaces this function with its source text, which the widget extension evaluates with the
 * @expo/ui exports as globals. It cannot use hooks, other module-level values, renamed imports, or
 * syntax that needs a Babel helper, such as spread.
 */
export function NextTaskWidget(
  props: NextTaskWidgetProps | PlaceholderProps,
  environment: WidgetEnvironment,
): JSX.Element {
  'widget';

  /** `assetName` is a file name in assets/widget. The image shrinks before any text does. */
  function renderImage(assetName: string, maxSize: number): JSX.Element {
    const modifiers = [
      resizable(),
      widgetAccentedRenderingMode('desaturated'),
      aspectRatio({ ratio: 1, contentMode: 'fit' }),
      frame({ maxHeight: maxSize }),
      layoutPriority(-1),
      accessibilityHidden(),
    ];
    return <Image assetName={assetName} modifiers={modifiers} />;
  }

  if (props.appearance === undefined) {
    const modifiers = [containerBackground({ type: 'hierarchical', style: 'quinary' }, 'widget')];
    return <VStack modifiers={modifiers}>{renderImage('frog', 96)}</VStack>;
  }

  const { appearance, title, typeLabel, wideTypeLabel, deadlineLabel } = props;
  const colors = environment.colorScheme === 'dark' ? props.colors.dark : props.colors.light;
  const isWide = environment.widgetFamily === 'systemMedium';

  function renderText(
    text: string,
    family: string,
    size: number,
    color: string,
    lineCount: number,
  ): JSX.Element {
    const modifiers = [
      font({ family, size }),
      foregroundStyle(color),
      lineLimit(lineCount),
      minimumScaleFactor(0.8),
    ];
    return <Text modifiers={modifiers}>{text}</Text>;
  }

  function renderTitle(): JSX.Element {
    return renderText(title, 'Nunito-ExtraBold', isWide ? 20 : 17, colors.text, 3);
  }

  function renderTaskText(label = ''): JSX.Element {
    return (
      <VStack
        alignment="leading"
        spacing={isWide ? 3 : 0}
        modifiers={[frame({ maxWidth: Infinity, alignment: 'leading' })]}
      >
        <HStack modifiers={[textCase('uppercase'), kerning(0.8)]}>
          {renderText(label, 'Nunito-ExtraBold', 12, colors.accent, 1)}
        </HStack>
        {renderTitle()}
        {deadlineLabel ? renderText(deadlineLabel, 'Nunito-Bold', 13, colors.accent, 1) : null}
      </VStack>
    );
  }

  function renderMessage(image: JSX.Element): JSX.Element {
    const Stack = isWide ? HStack : VStack;
    return (
      <Stack
        spacing={isWide ? 14 : 6}
        modifiers={[multilineTextAlignment(isWide ? 'leading' : 'center')]}
      >
        {image}
        {renderTitle()}
      </Stack>
    );
  }

  function renderContent(): JSX.Element {
    if (appearance === 'allClear') return renderMessage(renderImage('frog-asleep', 116));
    if (appearance === 'locked') {
      return renderMessage(<Image systemName="lock.fill" size={32} color={colors.accent} />);
    }
    if (isWide) {
      return (
        <HStack spacing={12}>
          <VStack modifiers={[frame({ width: 116 })]}>{renderImage(appearance, 116)}</VStack>
          {renderTaskText(wideTypeLabel)}
        </HStack>
      );
    }
    return (
      <VStack alignment="leading" spacing={2}>
        {renderImage(appearance + '-icon', 48)}
        {renderTaskText(typeLabel)}
      </VStack>
    );
  }

  const rootModifiers = [
    padding({ horizontal: 16, vertical: 12 }),
    frame({ maxWidth: Infinity, maxHeight: Infinity }),
    dynamicTypeSize({ max: 'accessibility1' }),
    containerBackground(colors.background, 'widget'),
    widgetURL(props.url),
  ];
  // iOS 16 reports no content margins, and ignores containerBackground.
  if (!environment.widgetContentMargins) rootModifiers.push(background(colors.background));
  return <VStack modifiers={rootModifiers}>{renderContent()}</VStack>;
}
