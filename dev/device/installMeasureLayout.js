import {UIManager} from 'react-native';

function sumScrollOffsets(node, ancestor) {
  let offset = 0;
  let parent = node.parentElement;
  while (parent && parent !== ancestor) {
    offset += parent.scrollTop;
    parent = parent.parentElement;
  }
  return offset;
}

/**
 * On a phone, `measureLayout` ignores how far the content is scrolled, and
 * react-native-web subtracts it. The draggable list relies on the former.
 */
export function installMeasureLayout() {
  const {measureLayout} = UIManager;
  UIManager.measureLayout = (node, ancestor, onFail, onSuccess) =>
    measureLayout(node, ancestor, onFail, (x, y, ...size) =>
      onSuccess(x, y + sumScrollOffsets(node, ancestor), ...size),
    );
}
