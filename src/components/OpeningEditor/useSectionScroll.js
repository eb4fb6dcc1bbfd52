import {useDeferredValue, useEffect, useRef, useState} from 'react';

/**
 * Scrolls to a section under the grid: 'details' or 'media'. Those sections
 * render after the first frame, or as soon as one of them is requested.
 */
export function useSectionScroll(initialSection) {
  // A new object for each request, so that a repeated request scrolls again.
  const [request, setRequest] = useState(
    initialSection && {section: initialSection},
  );
  const isFirstFrameDone = useDeferredValue(true, false);
  const scrollViewRef = useRef(null);
  const detailsRef = useRef(null);
  const mediaRef = useRef(null);

  useEffect(() => {
    if (request) {
      const sectionRef = request.section === 'details' ? detailsRef : mediaRef;
      scrollViewRef.current.scrollToView(sectionRef.current);
    }
  }, [request]);

  return {
    areSectionsReady: isFirstFrameDone || Boolean(request),
    showSection: section => setRequest({section}),
    scrollViewRef,
    detailsRef,
    mediaRef,
  };
}
