import {useMemo} from 'react';
import {buildThumbnail} from 'domain/drawing/buildThumbnail';
import {useTheme} from 'theme/useTheme';
import {Drawing} from './Drawing';
import {styles} from './styles';

export function OpeningThumbnail({
  opening,
  frameSize,
  elements,
  size = 56,
  style,
}) {
  const {colors} = useTheme();
  const drawing = useMemo(
    () =>
      buildThumbnail({width: size, height: size, opening, frameSize, elements}),
    [size, opening, frameSize, elements],
  );
  return (
    <Drawing
      drawing={drawing}
      style={[styles.thumbnail, {backgroundColor: colors.background}, style]}
    />
  );
}
