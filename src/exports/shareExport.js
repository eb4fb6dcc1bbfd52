import {AppError} from 'domain/AppError';

const busyShareSheets = new WeakSet();

/**
 * Opens the system share sheet, and resolves to 'completed', 'cancelled' or
 * 'unknown'. On Android, a second call would leave the first pending forever.
 */
export async function shareExport({shareSheet}, {path, mimeType}) {
  if (busyShareSheets.has(shareSheet)) {
    throw new AppError('shareInProgress', 'Another share has not settled');
  }
  busyShareSheets.add(shareSheet);
  try {
    return await shareSheet.shareFile({path, mimeType});
  } catch (error) {
    throw new AppError('shareFailed', `shareFile failed: ${error.message}`);
  } finally {
    busyShareSheets.delete(shareSheet);
  }
}
