import { drawIllustration, drawLoad, drawMark, drawTrailer } from '@towfolk/domain/drawings';
import { memo } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { useColors, useScheme } from '../../theme';

/** An SVG string at most `width` wide. */
export function Drawing({ xml, width, aspectRatio }) {
  return (
    <View aria-hidden style={{ width, maxWidth: '100%', aspectRatio }}>
      <SvgXml xml={xml} width="100%" height="100%" />
    </View>
  );
}

export const TrailerDrawing = memo(function TrailerDrawing({ type, width = 200 }) {
  return <Drawing xml={drawTrailer(type, { scheme: useScheme() })} width={width} aspectRatio={2} />;
});

export const LoadDrawing = memo(function LoadDrawing({ load, width }) {
  return <Drawing xml={drawLoad(load, { scheme: useScheme() })} width={width} aspectRatio={2} />;
});

export const Illustration = memo(function Illustration({ name, width = 240 }) {
  return (
    <Drawing
      xml={drawIllustration(name, { scheme: useScheme() })}
      width={width}
      aspectRatio={4 / 3}
    />
  );
});

export function BrandMark({ width = 36 }) {
  return <Drawing xml={drawMark({ color: useColors().brand })} width={width} aspectRatio={1} />;
}
