import {useEffect, useState} from 'react';
import {useStore} from 'hooks/useStore';
import {getOpeningDraft} from 'store/openings/getOpeningDraft';

/**
 * Loads the draft once, unlike useStoreQuery: the form owns the values from then
 * on. `loadOpening(openingId)` loads another opening, or a new one.
 */
export function useOpeningDraft({projectId, openingId, focusField}) {
  const store = useStore();
  const [target, setTarget] = useState({openingId, focusField});
  const [state, setState] = useState({isLoading: true});

  useEffect(() => {
    let isCurrent = true;
    getOpeningDraft(store, projectId, target.openingId).then(
      draft =>
        isCurrent &&
        setState({data: draft && {...draft, focusField: target.focusField}}),
      error => isCurrent && setState({error}),
    );
    return () => {
      isCurrent = false;
    };
  }, [store, projectId, target]);

  return {
    ...state,
    reload: () => setTarget({...target}),
    loadOpening: id => setTarget({openingId: id}),
  };
}
