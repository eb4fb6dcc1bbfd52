import {useMemo, useState} from 'react';
import {AccessibilityInfo} from 'react-native';
import {writeWithRetry} from 'common/Toast/writeWithRetry';
import {sortOpenings} from 'domain/sortOpenings';
import {useStore} from 'hooks/useStore';
import {useTranslation} from 'hooks/useTranslation';
import {reorderOpenings} from 'store/openingOrders/commands';

/**
 * Shows a new order at once, so that a dropped row does not jump back while the
 * write is pending. A failed write restores the stored order.
 */
export function useOpeningOrder(projectId, storedOpenings) {
  const {t} = useTranslation();
  const store = useStore();
  const [pendingIds, setPendingIds] = useState(null);
  const openings = useMemo(
    () =>
      pendingIds ? sortOpenings(storedOpenings, pendingIds) : storedOpenings,
    [pendingIds, storedOpenings],
  );

  const isOrderStored = openings.every(
    (opening, index) => opening === storedOpenings[index],
  );
  if (pendingIds && isOrderStored) {
    setPendingIds(null);
  }

  async function saveOrder(openingIds) {
    setPendingIds(openingIds);
    try {
      await reorderOpenings(store, projectId, openingIds);
    } catch (error) {
      setPendingIds(null);
      throw error;
    }
  }

  async function moveOpening(fromIndex, toIndex) {
    if (fromIndex === toIndex || !openings[toIndex]) {
      return;
    }
    const openingIds = openings.map(opening => opening.id);
    openingIds.splice(toIndex, 0, ...openingIds.splice(fromIndex, 1));
    await writeWithRetry(async () => {
      await saveOrder(openingIds);
      AccessibilityInfo.announceForAccessibility(
        t('openingRow.moved', {
          label: openings[fromIndex].label,
          position: toIndex + 1,
          total: openings.length,
        }),
      );
    });
  }

  return {openings, moveOpening};
}
