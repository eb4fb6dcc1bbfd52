import {useEffect, useState} from 'react';
import {useIsMountedRef} from 'hooks/useIsMountedRef';
import {useServices} from 'hooks/useServices';
import {useStoredFiles} from 'hooks/useStoredFiles';
import {removeTemporaryPath} from 'store/files/removeTemporaryPath';
import {createTemporaryLogo} from 'store/settings/companyProfile';

/** The logo as the form shows it. The stored one changes only on Save. */
export function useLogoDraft(storedPath) {
  const services = useServices();
  const {fileSystem, imagePicker} = services;
  const isMountedRef = useIsMountedRef();
  const storedFiles = useStoredFiles(storedPath ? [storedPath] : []);
  const [temporaryLogoPath, setTemporaryLogoPath] = useState(null);
  const [isRemoved, setIsRemoved] = useState(false);
  const [isPicking, setIsPicking] = useState(false);

  useEffect(() => {
    if (temporaryLogoPath) {
      return () => {
        removeTemporaryPath(fileSystem, temporaryLogoPath);
      };
    }
  }, [fileSystem, temporaryLogoPath]);

  async function pickLogo() {
    setIsPicking(true);
    try {
      const [file] = await imagePicker.pickPhotos({limit: 1});
      if (!file) {
        return;
      }
      const path = await createTemporaryLogo(services, file.path);
      if (isMountedRef.current) {
        setTemporaryLogoPath(path);
      } else {
        await removeTemporaryPath(fileSystem, path);
      }
    } finally {
      setIsPicking(false);
    }
  }

  function removeLogo() {
    setTemporaryLogoPath(null);
    setIsRemoved(true);
  }

  const logoPath = isRemoved ? null : storedPath;
  const isMissing = !temporaryLogoPath && storedFiles.isMissing(logoPath);

  function getUri() {
    if (temporaryLogoPath) {
      return fileSystem.getFileUri(temporaryLogoPath);
    }
    return logoPath && !isMissing ? storedFiles.getUri(logoPath) : null;
  }

  return {
    uri: getUri(),
    values: {logoPath, temporaryLogoPath},
    isDirty: temporaryLogoPath !== null || logoPath !== storedPath,
    isMissing,
    isPicking,
    pickLogo,
    removeLogo,
  };
}
