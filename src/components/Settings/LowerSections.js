import {memo} from 'react';
import {useIsFirstFrameDone} from 'hooks/useIsFirstFrameDone';
import {AboutSection} from './AboutSection';
import {DataSection} from './DataSection';
import {SharingSection} from './SharingSection';

/** They follow the size settings, a frame after them. */
export const LowerSections = memo(function LowerSections() {
  if (!useIsFirstFrameDone()) {
    return null;
  }
  return (
    <>
      <SharingSection />
      <DataSection />
      <AboutSection />
    </>
  );
});
