/** Phones' browsers have a share sheet; many desktop ones do not. */
export const CAN_SHARE_TEXT: boolean = 'share' in navigator;

export async function shareText(text: string): Promise<void> {
  await navigator.share({ text }).catch((error: Error) => {
    // Closing the sheet is no failure.
    if (error.name !== 'AbortError') throw error;
  });
}
