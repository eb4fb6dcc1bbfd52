import {PhotoStrip} from 'components/OpeningMedia/PhotoStrip';
import {renderWithProviders} from '../../support/renderApp';

/** `context` is the result of `seedOpening`. */
export function renderPhotoStrip({services, openingId}, props) {
  return renderWithProviders(
    <PhotoStrip
      openingId={openingId}
      units="mm"
      isReadOnly={false}
      ensureOpeningStored={async () => {}}
      {...props}
    />,
    {services},
  );
}
