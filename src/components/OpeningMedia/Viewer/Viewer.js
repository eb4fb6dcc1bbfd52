import {useEffect, useState} from 'react';
import {useServices} from 'hooks/useServices';
import {darkTheme} from 'theme/themes';
import {ThemeContext} from 'theme/useTheme';
import {useViewer} from './useViewer';
import {ViewerContext} from './ViewerContext';
import {ViewerFooter} from './ViewerFooter';
import {ViewerHeader} from './ViewerHeader';

/**
 * The full-screen photos. They are in a native modal that covers the app's
 * sheets, dialogs and toasts, so questions and errors appear in its own bars.
 */
export function Viewer({
  photos,
  initialPhotoId,
  storedFiles,
  isReadOnly,
  onClose,
}) {
  const {PhotoViewer} = useServices();
  const viewer = useViewer({photos, isReadOnly, onClose});
  const [initialIndex] = useState(() =>
    photos.findIndex(photo => photo.id === initialPhotoId),
  );
  const isEmpty = photos.length === 0;

  useEffect(() => {
    if (isEmpty) {
      onClose();
    }
  }, [isEmpty, onClose]);

  if (isEmpty) {
    return null;
  }
  return (
    <ThemeContext value={darkTheme}>
      <ViewerContext value={viewer}>
        <PhotoViewer
          images={photos.map(photo => ({
            uri: storedFiles.getUri(photo.filePath),
          }))}
          initialIndex={initialIndex}
          onIndexChange={viewer.finishPanel}
          onClose={viewer.closeViewer}
          HeaderComponent={ViewerHeader}
          FooterComponent={ViewerFooter}
        />
      </ViewerContext>
    </ThemeContext>
  );
}
