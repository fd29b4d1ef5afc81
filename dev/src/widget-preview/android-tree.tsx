import { Children, isValidElement, type ReactNode } from 'react';
import { Image, Text, View, type DimensionValue } from 'react-native';
import {
  FlexWidget,
  SvgWidget,
  TextWidget,
  type FlexWidgetProps,
  type SvgWidgetProps,
  type TextWidgetProps,
} from 'react-native-android-widget';

// The height of a line in an Android TextView, which includes the font's padding.
const LINE_HEIGHT_RATIO = 1.36;

function toDimension(size?: 'wrap_content' | 'match_parent' | number): DimensionValue | undefined {
  if (size === 'match_parent') return '100%';
  return size === 'wrap_content' ? undefined : size;
}

function FlexView({ style = {}, children }: FlexWidgetProps) {
  const { width, height, ...sharedStyle } = style;
  return (
    <View
      style={{
        alignItems: 'flex-start',
        ...sharedStyle,
        width: toDimension(width),
        height: toDimension(height),
      }}
    >
      <AndroidTree>{children}</AndroidTree>
    </View>
  );
}

function TextView({ text, maxLines, style = {} }: TextWidgetProps) {
  const { width, height, fontSize = 12, ...sharedStyle } = style;
  return (
    <Text
      numberOfLines={maxLines}
      style={{ ...sharedStyle, fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO, flexShrink: 0 }}
    >
      {text}
    </Text>
  );
}

function SvgView({ svg, style = {} }: SvgWidgetProps) {
  const size = { width: toDimension(style.width), height: toDimension(style.height) };
  return <Image source={{ uri: `data:image/svg+xml,${encodeURIComponent(svg)}` }} style={size} />;
}

function isWidget<Props>(
  node: ReactNode,
  type: (props: Props) => unknown,
): node is React.ReactElement<Props> {
  return isValidElement(node) && node.type === type;
}

function drawNode(node: ReactNode): ReactNode {
  if (isWidget(node, FlexWidget)) return <FlexView {...node.props} />;
  if (isWidget(node, TextWidget)) return <TextView {...node.props} />;
  if (isWidget(node, SvgWidget)) return <SvgView {...node.props} />;
  if (!isValidElement(node) || typeof node.type !== 'function') return null;
  // The widget library also calls the layout's own components as plain functions.
  return drawNode(Reflect.apply(node.type, undefined, [node.props]));
}

/** Draws a tree of react-native-android-widget elements with ordinary views. */
export function AndroidTree({ children }: { children: ReactNode }) {
  return Children.map(children, drawNode);
}
