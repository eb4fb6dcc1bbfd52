import {dequal} from 'dequal';
import {memo} from 'react';
import {Circle, Path, Rect, Text} from 'react-native-svg';
import {toSvgElement} from 'domain/drawing/toSvgElement';
import {fonts} from 'theme/typography';

const COMPONENT_BY_TAG = {circle: Circle, path: Path, rect: Rect};
const FONT_BY_WEIGHT = {500: fonts.medium, 600: fonts.semiBold};

/** Compared by value, so that a rebuilt drawing redraws only what changed. */
export const DrawingShape = memo(function DrawingShapeView({
  shape,
  roleStyles,
}) {
  const {tag, attributes, text} = toSvgElement(shape, roleStyles);
  if (tag === 'text') {
    const {fontWeight, ...textAttributes} = attributes;
    return (
      <Text {...textAttributes} fontFamily={FONT_BY_WEIGHT[fontWeight]}>
        {text}
      </Text>
    );
  }
  const Component = COMPONENT_BY_TAG[tag];
  return <Component {...attributes} />;
}, dequal);
