import { StyleSheet, View } from 'react-native';

import { Text } from '../../../ui/text';
import { useTextScale } from '../../../ui/text-scale';
import type { ColorName } from '../../../ui/theme';
import { TEXT_VARIANTS } from '../../../ui/tokens';
import { useIsSmallScreen } from '../../../ui/use-is-narrow';

const MAX_TITLE_SCALE = 1.2;
const SMALL_FONT_SIZE = 10;
const LATIN_TITLE_PATTERN = /^[ -~]*$/;
const MAX_LINE_LENGTH = 10;

/** Breaks after spaces and hyphens. The last line takes all remaining words. */
function splitLines(title: string, lineCount: number): string[] {
  const lines: string[] = [];
  let line = '';
  for (const word of title.match(/[^ -]*[ -]+|[^ -]+/g) ?? []) {
    const isLineFull = line !== '' && (line + word).trimEnd().length > MAX_LINE_LENGTH;
    if (isLineFull && lines.length < lineCount - 1) {
      lines.push(line.trimEnd());
      line = '';
    }
    line += word;
  }
  return [...lines, line];
}

type Props = {
  title: string;
  color: ColorName;
  maxHeight: number;
  /** The cell shares its column with an overlapping one. */
  isSplit: boolean;
};

export function CellTitle({ title, color, maxHeight, isSplit }: Props) {
  const isLatin = LATIN_TITLE_PATTERN.test(title);
  const { fontSize, lineHeight } = TEXT_VARIANTS.badge;
  const isSmallScreen = useIsSmallScreen();
  const size = isLatin || isSplit || isSmallScreen ? SMALL_FONT_SIZE : fontSize;
  const textScale = Math.min(useTextScale(), MAX_TITLE_SCALE);
  const scaledLineHeight = Math.round((size * textScale * lineHeight) / fontSize);
  const lineCount = Math.max(1, Math.floor(maxHeight / scaledLineHeight));
  const textProps = { variant: 'badge', size, color, maxScale: MAX_TITLE_SCALE } as const;

  if (!isLatin) {
    return (
      <View style={styles.paragraph}>
        <Text {...textProps} numberOfLines={lineCount}>
          {title}
        </Text>
      </View>
    );
  }
  // One Text would break a word that is wider than the cell at an arbitrary letter.
  return (
    <View style={styles.lines}>
      {splitLines(title, lineCount).map((line, index) => (
        <Text key={index} {...textProps} weight="semibold" numberOfLines={1} style={styles.line}>
          {line}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  paragraph: { marginRight: -3 },
  lines: { marginLeft: -1, marginRight: -3 },
  line: { letterSpacing: -0.3 },
});
