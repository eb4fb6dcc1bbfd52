import {IconButton} from 'common/IconButton/IconButton';
import {useIsNarrow} from 'hooks/useIsNarrow';
import {Button} from './Button';

/** A text button beside a message. Where the message needs the room, only its `icon` shows. */
export function InlineAction({color = 'accentText', ...buttonProps}) {
  const isNarrow = useIsNarrow();
  if (isNarrow && buttonProps.icon) {
    return <IconButton color={color} {...buttonProps} />;
  }
  return <Button isCompact variant="text" color={color} {...buttonProps} />;
}
